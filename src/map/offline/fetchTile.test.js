import axios from "axios";
import { fetchTile } from "./fetchTile.js";

const TILE_URL = "https://tiles.example.com/18/1/2.jpg?key=secret";
const encodeLatin1 = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

function mockResponse(status, body = "") {
  jest.spyOn(axios, "get").mockResolvedValue({ status, data: encodeLatin1(body).buffer });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["JPEG", "\xFF\xD8\xFF\xE0\x00\x10JFIF"],
  ["PNG", "\x89PNG\r\n\x1A\n"],
  ["WebP", "RIFF\n\x01\x00\x00WEBPVP8 "],
])("a %s tile is returned as it is", async (_, body) => {
  mockResponse(200, body);
  expect(await fetchTile(TILE_URL)).toEqual(encodeLatin1(body));
});

test.each([204, 404])("status %d means that there is no tile", async (status) => {
  mockResponse(status, "Not found");
  expect(await fetchTile(TILE_URL)).toBeNull();
});

test.each([
  [200, "<!DOCTYPE html><title>Wi-Fi sign-in</title>", "notImage"],
  [200, "", "notImage"],
  [403, "\x89PNG invalid key", "refused"],
  [429, "", "serverError"],
  [503, "", "serverError"],
])("status %d with the body %j fails as %s", async (status, body, code) => {
  mockResponse(status, body);
  await expect(fetchTile(TILE_URL)).rejects.toMatchObject({ code });
});

test("a network failure is reported without the URL's access key", async () => {
  jest.spyOn(axios, "get").mockRejectedValue(new Error(`Network error at ${TILE_URL}`));
  await expect(fetchTile(TILE_URL)).rejects.toMatchObject({
    code: "unreachable",
    message: expect.not.stringContaining("secret"),
  });
});
