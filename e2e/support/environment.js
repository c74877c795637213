import { existsSync } from "node:fs";
import path from "node:path";
import { DEFAULT_DATABASE_URL } from "../../dev/defaults.mjs";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const envFilePath = path.join(ROOT_DIRECTORY, ".env");
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

/** With E2E_REUSE_PREVIEW set, tests use a running `npm run dev` instead of their own ports and database. */
export const isReusingPreview = Boolean(process.env.E2E_REUSE_PREVIEW);
const portOffset = isReusingPreview ? 0 : 100;
export const PORTS = { APP_PORT: 8081 + portOffset, SERVER_PORT: 8787 + portOffset, TILE_PORT: 8790 + portOffset };
export const APP_URL = `http://localhost:${PORTS.APP_PORT}`;
export const SERVER_URL = `http://localhost:${PORTS.SERVER_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
if (!isReusingPreview) databaseUrl.pathname = "/swathline_e2e";
export const DATABASE_URL = databaseUrl.href;
