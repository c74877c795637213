import { joinUnitsToNumbers } from "./joinUnitsToNumbers.js";

test.each([
  ["It will climb to 80 m and fly the route.", "It will climb to 80\u00A0m and fly the route."],
  ["1 h 12 min", "1\u00A0h 12\u00A0min"],
  ["爬升至 80 米", "爬升至 80\u00A0米"],
])("a line cannot break before the unit in %j", (text, expectedText) => {
  expect(joinUnitsToNumbers(text)).toBe(expectedText);
});

test("a word that starts like a unit keeps its ordinary space", () => {
  expect(joinUnitsToNumbers("6 missions on 2 sites")).toBe("6 missions on 2 sites");
});
