import { filterProjects } from "./filterProjects.js";

const PROJECTS = [
  { name: "North quarry", siteLabel: "Zürich, Switzerland" },
  { name: "滨江物流园", siteLabel: "深圳" },
];

test.each([
  ["QUARRY north", PROJECTS[0]],
  ["zurich", PROJECTS[0]],
  ["物流", PROJECTS[1]],
])("%s finds one project", (searchText, expectedProject) => {
  expect(filterProjects(PROJECTS, searchText)).toEqual([expectedProject]);
});

test("blank text keeps every project", () => {
  expect(filterProjects(PROJECTS, "  ")).toEqual(PROJECTS);
});
