import { execFileSync } from "node:child_process";

/** Returns CHROMIUM_PATH, or the path of the Chromium on PATH. */
export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const command = "command -v chromium || command -v chromium-browser || true";
  const chromiumPath = execFileSync("sh", ["-c", command], { encoding: "utf8" }).trim();
  if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return chromiumPath;
}
