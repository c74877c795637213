import { buildFileName, escapeXml } from "./text.js";

test("escapes markup and quotes", () => {
  expect(escapeXml(`<a b="c">'&'`)).toBe("&lt;a b=&quot;c&quot;&gt;&#39;&amp;&#39;");
});

test("drops the control characters that XML forbids", () => {
  expect(escapeXml("a\u0000b\nc")).toBe("ab\nc");
});

test.each([
  ["replaces path separators", "A/B\\C 基坑", "A_B_C 基坑.csv"],
  ["replaces square brackets", "Site [north]", "Site _north_.csv"],
  ["drops leading dots", "../site", "_site.csv"],
  ["falls back on the app's name", " ", "Swathline.csv"],
  ["shortens a long title between characters", "😀".repeat(80), `${"😀".repeat(50)}.csv`],
  ["shortens a long title between words", `${"a".repeat(45)} stockpiles`, `${"a".repeat(45)}.csv`],
])("a file name %s", (_, title, expectedName) => {
  expect(buildFileName(title, ".csv")).toBe(expectedName);
});
