// Writes data/places.tsv.gz from a GeoNames dump. Usage: npm run generate:gazetteer -- <path of cities500.txt>
import { readFile, writeFile } from "node:fs/promises";
import { gzipSync } from "node:zlib";
import { GAZETTEER_URL, isChinese, normalizeName } from "../src/geocode/gazetteer.js";

/** Larger places keep their names in other languages ("München" for Munich). */
const MIN_POPULATION_FOR_TRANSLATIONS = 100_000;
/** A capitalised name in Latin script. GeoNames also lists airport codes and lower-case transliterations. */
const TRANSLATION_PATTERN = /^\p{Lu}\p{Ll}[\p{Script=Latin}\s'’.-]+$/u;

function parseCity(line) {
  const [, name, asciiName, alternateNames, latitude, longitude, , , countryCode, , admin1Code, , , , population] =
    line.split("\t");
  return {
    name,
    asciiName,
    alternateNames: alternateNames.split(","),
    latitude: Number(latitude),
    longitude: Number(longitude),
    countryCode,
    admin1Code,
    population: Number(population),
  };
}

function formatLines({ name, asciiName, alternateNames, ...city }) {
  const hasTranslations = city.population >= MIN_POPULATION_FOR_TRANSLATIONS;
  const translations = hasTranslations ? alternateNames.filter((text) => TRANSLATION_PATTERN.test(text)) : [];
  const toKeys = (names) => [...new Set(names.map(normalizeName))].filter(Boolean);
  const primaryKeys = toKeys([name, asciiName, ...alternateNames.filter(isChinese)]);
  const translationKeys = toKeys(translations).filter((key) => !primaryKeys.includes(key));
  // Other countries' GeoNames state codes mean nothing to a reader.
  const stateCode = city.countryCode === "US" ? city.admin1Code : "";
  const coordinates = [city.latitude, city.longitude].map((degrees) => +degrees.toFixed(4));
  const formatLine = (key, kind) =>
    Buffer.from(`\n${[key, kind, name, stateCode, city.countryCode, ...coordinates].join("\t")}`);
  return [
    ...primaryKeys.map((key) => formatLine(key, "name")),
    ...translationKeys.map((key) => formatLine(key, "translation")),
  ];
}

const dump = await readFile(process.argv[2], "utf8");
const cities = dump
  .trim()
  .split("\n")
  .map(parseCity)
  .sort((left, right) => right.population - left.population);
const lines = cities.flatMap(formatLines).sort((left, right) => left[1] - right[1]);
await writeFile(GAZETTEER_URL, gzipSync(Buffer.concat([...lines, Buffer.from("\n")]), { level: 9 }));
