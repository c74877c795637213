import { getTileUrl } from "./tileGrid.js";
import { parseUrlTemplate } from "./urlTemplate.js";

const URL_TEMPLATE = "https://tiles.example.com/{z}/{x}/{y}.jpg?key=AbC";

test.each([
  ["surrounding white space", ` ${URL_TEMPLATE}\n`],
  ["upper-case placeholders", "https://tiles.example.com/{Z}/{X}/{Y}.jpg?key=AbC"],
  ["percent-encoded braces", "https://tiles.example.com/%7Bz%7D/%7Bx%7D/%7by%7d.jpg?key=AbC"],
  ["a capitalised scheme", "Https://tiles.example.com/{z}/{x}/{y}.jpg?key=AbC"],
])("an address with %s is accepted", (_, text) => {
  expect(parseUrlTemplate(text)).toEqual({ urlTemplate: URL_TEMPLATE });
});

test.each([
  ["", "invalidUrl", {}],
  ["tiles.example.com/{z}/{x}/{y}", "invalidUrl", {}],
  ["file:///tiles/{z}/{x}/{y}", "invalidUrl", {}],
  ["HTTP://tiles.example.com/{z}/{x}/{y}", "insecureUrl", {}],
  ["https://tiles.example.com/{z}/{x}.jpg", "missingPlaceholder", { placeholder: "{y}" }],
  ["https://{s}.example.com/{z}/{x}/{y}.jpg", "unknownPlaceholder", { placeholder: "{s}" }],
])("the address %j is refused as %s", (text, code, params) => {
  expect(parseUrlTemplate(text)).toEqual({ error: { code, params } });
});

test("{-y} counts rows from the south", () => {
  const { urlTemplate } = parseUrlTemplate("https://example.com/{z}/{x}/{-y}.png");
  expect(getTileUrl(urlTemplate, { zoom: 3, column: 2, row: 1 })).toBe("https://example.com/3/2/6.png");
});

test.each([
  [8, 0],
  [-1, 7],
])("column %d across 180° is requested as column %d", (column, wrappedColumn) => {
  expect(getTileUrl("{z}/{x}/{y}", { zoom: 3, column, row: 1 })).toBe(`3/${wrappedColumn}/1`);
});
