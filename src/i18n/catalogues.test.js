import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createI18n } from "./createI18n.js";
import { en } from "./en/index.js";
import { zh } from "./zh/index.js";

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenCatalogue(catalogue, prefix = "") {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

/** Chinese has one plural form, so English's `_one` has no counterpart. */
const listEntries = (catalogue) => flattenCatalogue(catalogue).filter(([key]) => !key.endsWith("_one"));
const listKeys = (catalogue) =>
  listEntries(catalogue)
    .map(([key]) => key)
    .sort();
const mapPlaceholders = (catalogue) =>
  Object.fromEntries(
    listEntries(catalogue).map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );

function listKeysInSource() {
  const sourceDirectory = path.resolve(__dirname, "..");
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith(".js") && !filePath.endsWith(".test.js"))
    .flatMap(
      (filePath) =>
        readFileSync(path.join(sourceDirectory, filePath), "utf8").match(/(?<=\bt\(\s*")[\w.]+(?=")/g) ?? [],
    );
}

test("Chinese has exactly the keys of English", () => {
  expect(listKeys(zh)).toEqual(listKeys(en));
});

test("each Chinese text has the placeholders of its English text", () => {
  expect(mapPlaceholders(zh)).toEqual(mapPlaceholders(en));
});

test.each([
  ["航摄标准", /拍摄标准|采集标准/],
  ["失控行为", /失控动作|失联行为/],
  ["电子围栏", /限远/],
  ["飞行器", /飞机/],
  ["桨叶", /螺旋桨/],
  ["覆盖率", /覆盖度/],
  ["点按", /点击/],
])("Chinese uses %s and none of its synonyms", (_term, synonymPattern) => {
  expect(listEntries(zh).filter(([, text]) => synonymPattern.test(text))).toEqual([]);
});

test("no text has a metric length that imperial units would leave unconverted", () => {
  const metricLengthPattern = /\d ?(k?m\b|米|公里)|metres/;
  expect([...listEntries(en), ...listEntries(zh)].filter(([, text]) => metricLengthPattern.test(text))).toEqual([]);
});

test("every key that the source names exists", () => {
  const knownKeys = new Set(listKeys(en).map((key) => key.replace(PLURAL_SUFFIX, "")));
  expect(listKeysInSource().filter((key) => !knownKeys.has(key))).toEqual([]);
});

test("every English plural has a singular form", () => {
  const keys = flattenCatalogue(en).map(([key]) => key);
  expect(keys.filter((key) => key.endsWith("_other") && !keys.includes(key.replace(PLURAL_SUFFIX, "_one")))).toEqual(
    [],
  );
});

test("a count of 1 is Chinese on an engine without Intl.PluralRules", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { t } = jest.requireActual("./createI18n.js").createI18n("zh");
      expect(t("common.photoCount", { count: 1 })).toBe("1 张照片");
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test("a user's text is inserted unchanged", () => {
  const name = "<b>R&D</b> $t(common.back) {{name}}";
  expect(createI18n("en").t("projects.deleted", { name })).toBe(`Deleted “${name}”`);
});
