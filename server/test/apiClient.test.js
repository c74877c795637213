import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { createApiClient } from "../../src/api/createApiClient.js";

async function createClientOf(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  return createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });
}

test("a dropped connection is reported as unreachable", async () => {
  const apiClient = await createClientOf((request) => request.socket.destroy());
  await expect(apiClient.pullChanges("token", 0)).rejects.toMatchObject({ code: "unreachable", status: null });
});

test("a response that is cut off is reported as unreachable", async () => {
  const apiClient = await createClientOf((request, response) =>
    response.write('{"records":[', () => request.socket.destroy()),
  );
  await expect(apiClient.pullChanges("token", 0)).rejects.toMatchObject({ code: "unreachable", status: null });
});

test.each([
  [200, "unexpectedResponse"],
  [401, "unexpectedResponse"],
  [502, "unexpectedResponse"],
  [413, "payloadTooLarge"],
])("an HTML page with status %i from a portal or proxy is reported as %s", async (status, code) => {
  const apiClient = await createClientOf((_request, response) => response.writeHead(status).end("<html></html>"));
  await expect(apiClient.pushChanges("token", [])).rejects.toMatchObject({ code, status });
});
