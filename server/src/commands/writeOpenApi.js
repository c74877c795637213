import { writeFile } from "node:fs/promises";
import { drizzle } from "drizzle-orm/node-postgres";
import { createApp } from "../app.js";
import { OPEN_API_HEADER } from "../http/openApi.js";

// The app serves no request here, so it needs no connection.
const app = createApp({ config: { corsOrigins: [] }, database: drizzle.mock() });
const document = app.getOpenAPI31Document(OPEN_API_HEADER);
await writeFile(new URL("../../openapi.json", import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
