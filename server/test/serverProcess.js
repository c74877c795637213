import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const getScriptPath = (relativePath) => fileURLToPath(new URL(`../src/${relativePath}`, import.meta.url));

/** Starts the server as a child process on a free port and resolves when it listens. */
export async function spawnServer(databaseUrl) {
  const env = { DATABASE_URL: databaseUrl, PORT: "0" };
  const child = spawn(process.execPath, [getScriptPath("main.js")], { env, stdio: ["ignore", "pipe", "inherit"] });
  const exitCodePromise = once(child, "exit").then(([exitCode]) => exitCode);
  const logLines = createInterface({ input: child.stdout });
  const [firstLine] = await once(logLines, "line");
  return { child, logLines, exitCodePromise, baseUrl: `http://127.0.0.1:${JSON.parse(firstLine).port}` };
}
