import { errorResponseSchema } from "./errors.js";

export const BEARER_SECURITY = [{ bearerAuth: [] }];

export const OPEN_API_HEADER = {
  openapi: "3.1.0",
  info: { title: "Swathline API", version: "1.0.0", description: "Sign-in, offline sync and site search." },
};

/** Declares a JSON response. */
export function describeJson(schema, description) {
  return { description, content: { "application/json": { schema } } };
}

/** Declares a JSON request body. Without `required`, a request with no body would skip validation. */
export function describeJsonBody(schema) {
  return { required: true, content: { "application/json": { schema } } };
}

export const ERROR_RESPONSES = { default: describeJson(errorResponseSchema, "The request failed; see `error.code`.") };
