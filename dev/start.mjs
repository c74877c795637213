// Starts the server, the tile server and one dev entry. Usage: node dev/start.mjs browser|device [--no-demo]
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import concurrently from "concurrently";
import { DEFAULT_DATABASE_URL } from "./defaults.mjs";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));
if (existsSync(".env")) process.loadEnvFile();

const [entryName, ...seedOptions] = process.argv.slice(2);
const ports = {
  APP_PORT: Number(process.env.APP_PORT ?? 8081),
  SERVER_PORT: Number(process.env.SERVER_PORT ?? 8787),
  TILE_PORT: Number(process.env.TILE_PORT ?? 8790),
};

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once("error", () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface?.address ?? "localhost";
}

async function waitUntilServing(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(500, null, { ref: false });
}

async function printAddresses(host) {
  await waitUntilServing(`http://localhost:${ports.SERVER_PORT}/health`);
  await waitUntilServing(`http://localhost:${ports.APP_PORT}/status`);
  const { DEV_LOGINS } = await import("./logins.js");
  const appLabel = entryName === "browser" ? "Open" : "Connect the development build to";
  console.log(`\n  Swathline is running. ${appLabel} http://${host}:${ports.APP_PORT}\n`);
  for (const [name, { email, password }] of Object.entries(DEV_LOGINS)) {
    console.log(`  ${`${name} account:`.padEnd(15)} ${email} / ${password}`);
  }
  console.log("\n  The first load compiles the app and takes about a minute. Ctrl-C stops everything.\n");
}

if (!existsSync("server/node_modules")) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}
for (const [variableName, port] of Object.entries(ports)) {
  if (!(await isPortFree(port))) {
    exitWithMessage(`Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`);
  }
}

process.env.DATABASE_URL ??= DEFAULT_DATABASE_URL;
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ""} --disable-warning=MODULE_TYPELESS_PACKAGE_JSON`;
const seedResult = spawnSync(process.execPath, ["dev/seedDatabase.mjs", ...seedOptions], { stdio: "inherit" });
if (seedResult.status !== 0) process.exit(1);

const host = entryName === "device" ? (process.env.DEV_HOST ?? getLanAddress()) : "localhost";
const { result } = concurrently(
  [
    {
      name: "server",
      command: "node --watch server/src/main.js",
      env: { PORT: ports.SERVER_PORT, CORS_ORIGINS: `http://localhost:${ports.APP_PORT}`, LOG_LEVEL: "warn" },
    },
    { name: "tiles", command: "node dev/tiles/server.mjs", env: { PORT: ports.TILE_PORT } },
    {
      name: "app",
      command: `expo start dev/${entryName} --port ${ports.APP_PORT} ${entryName === "device" ? "--dev-client" : ""}`,
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_PUBLIC_API_URL: `http://${host}:${ports.SERVER_PORT}`,
        EXPO_PUBLIC_TILE_URL_TEMPLATE: `http://${host}:${ports.TILE_PORT}/{z}/{x}/{y}.jpg`,
        EXPO_PUBLIC_TILE_ATTRIBUTION: "Simulated imagery",
      },
    },
  ],
  { killOthersOn: ["success", "failure"] },
);
printAddresses(host);
await result.catch(() => process.exit(1));
