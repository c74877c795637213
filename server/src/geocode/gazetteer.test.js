import { expect, test } from "vitest";
import { loadGazetteer } from "./gazetteer.js";

const { findPlaces } = loadGazetteer();

test.each([
  ["an exact name before a larger place that starts with it", "York", "York, United Kingdom"],
  ["the most populous place for a prefix", "shenz", "Shenzhen, China"],
  ["a name typed without its accents", "sao paulo", "São Paulo, Brazil"],
  ["a name in full-width letters", "Ｒｅａｄｉｎｇ", "Reading, United Kingdom"],
  ["a large place by its name in another language", "München", "Munich, Germany"],
  ["a place in the state after the comma", "Reading, MA", "Reading, MA, United States"],
  ["a place in the country after the comma", "London, Canada", "London, Canada"],
  ["a place by the label of an earlier result", "Reading, PA, United States", "Reading, PA, United States"],
  ["a Chinese name with its administrative suffix", "深圳市", "深圳市（Shenzhen），中国"],
])("finds %s", (_, query, label) => {
  expect(findPlaces(query)[0].label).toBe(label);
});

test("returns at most 8 places", () => {
  expect(findPlaces("s")).toHaveLength(8);
});

test.each(["zzzzqx", "...", ", UK", "Reading, Peru"])("finds nothing for %j", (query) => {
  expect(findPlaces(query)).toEqual([]);
});
