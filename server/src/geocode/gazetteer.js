import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

/** The file's format is described in data/README.md. */
export const GAZETTEER_URL = new URL("../../data/places.tsv.gz", import.meta.url);

const MAX_RESULT_COUNT = 8;
const LINE_FEED = 0x0a;
const COUNTRY_NAMES = {
  en: new Intl.DisplayNames("en", { type: "region" }),
  zh: new Intl.DisplayNames("zh", { type: "region" }),
};
const COUNTRY_ABBREVIATIONS = { GB: "UK", US: "USA", AE: "UAE" };

export const isChinese = (text) => /^\p{Script=Han}+$/u.test(text);

/** Returns the search key of a name: lower case, without accents, spaces or punctuation. */
export function normalizeName(name) {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

const regionsByCode = new Map();

function getRegion(stateCode, countryCode) {
  const regionCode = `${stateCode},${countryCode}`;
  if (!regionsByCode.has(regionCode)) {
    const [nameEn, nameZh] = [COUNTRY_NAMES.en.of(countryCode), COUNTRY_NAMES.zh.of(countryCode)];
    const keys = [stateCode, countryCode, nameEn, nameZh, COUNTRY_ABBREVIATIONS[countryCode] ?? ""].map(normalizeName);
    regionsByCode.set(regionCode, { labelEn: stateCode ? `${stateCode}, ${nameEn}` : nameEn, labelZh: nameZh, keys });
  }
  return regionsByCode.get(regionCode);
}

/** Yields the places of the lines in `section` that start with `prefix`, most populous first. */
function* scanLines(section, prefix) {
  const needle = Buffer.from(`\n${prefix}`);
  for (let offset = section.indexOf(needle); offset !== -1; offset = section.indexOf(needle, offset + 1)) {
    const line = section.toString("utf8", offset + 1, section.indexOf(LINE_FEED, offset + 1));
    const [key, kind, name, stateCode, countryCode, lat, lon] = line.split("\t");
    yield { key, kind, name, region: getRegion(stateCode, countryCode), lat: Number(lat), lon: Number(lon) };
  }
}

/** Yields exact matches in any language, then places whose own name starts with `nameKey`. */
function* findMatches(section, nameKey) {
  yield* scanLines(section, `${nameKey}\t`);
  for (const place of scanLines(section, nameKey)) {
    if (place.kind === "name") yield place;
  }
}

/** GeoNames does not tag names by language, so a Chinese query is answered with the name that it matched. */
function formatResult({ key, name, region, lat, lon }) {
  return { label: isChinese(key) ? `${key}（${name}），${region.labelZh}` : `${name}, ${region.labelEn}`, lat, lon };
}

/** Splits the file into one section per first byte. It stays a buffer: as objects it would take four times the memory. */
function readSections() {
  const file = gunzipSync(readFileSync(GAZETTEER_URL));
  const sectionsByFirstByte = new Map();
  let sectionStart = 0;
  for (let offset = 0; offset !== -1; offset = file.indexOf(LINE_FEED, offset + 1)) {
    if (file[offset + 1] === file[sectionStart + 1]) continue;
    sectionsByFirstByte.set(file[sectionStart + 1], file.subarray(sectionStart, offset + 1));
    sectionStart = offset;
  }
  return sectionsByFirstByte;
}

/** Loads the bundled gazetteer into memory. */
export function loadGazetteer() {
  const sectionsByFirstByte = readSections();

  /** Returns `{ label, lat, lon }` for the best matches of "name" or "name, state or country". */
  function findPlaces(query) {
    const [nameKey, ...regionKeys] = query.split(/[,，]/).map(normalizeName);
    const section = sectionsByFirstByte.get(Buffer.from(nameKey)[0]);
    if (!section) return [];

    const resultsByPosition = new Map();
    for (const place of findMatches(section, nameKey)) {
      const position = `${place.lat},${place.lon}`;
      const isInRegion = regionKeys.every((regionKey) => place.region.keys.some((key) => key.startsWith(regionKey)));
      if (isInRegion && !resultsByPosition.has(position)) resultsByPosition.set(position, formatResult(place));
      if (resultsByPosition.size === MAX_RESULT_COUNT) break;
    }
    return [...resultsByPosition.values()];
  }

  return { findPlaces };
}
