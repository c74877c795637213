import { ZodError } from "zod";
import { parseConfig } from "../config.js";
import { unwrapQueryError } from "../database/errors.js";
import { formatValidationError } from "../http/errors.js";

/** Calls `command(config)`. On failure, prints one line to stderr and exits with status 1. */
export async function runCommand(command) {
  try {
    await command(parseConfig(process.env));
  } catch (error) {
    const { message, code } = unwrapQueryError(error);
    console.error(error instanceof ZodError ? formatValidationError(error) : message || code);
    process.exit(1);
  }
}
