import { kml } from "@tmcw/togeojson";
import { parseXml } from "../../../test/parseMissionFiles.js";
import {
  createGridMission,
  createOrbitMission,
  createRectangle,
  PHANTOM,
  toPolygon,
} from "../../../test/planningFixtures.js";
import { planMission } from "../../planning/planMission.js";
import { getPolygonAreaM2 } from "../../planning/polygons.js";
import { buildMissionKml } from "./missionKml.js";

const LABELS = { title: "Site", description: "60 m", boundary: "Boundary", exclusionZone: "Zone", route: "Route" };

function exportKml(mission, labels = LABELS) {
  const { waypoints } = planMission(mission, PHANTOM);
  const xmlDocument = parseXml(buildMissionKml({ mission, waypoints, labels }));
  const geometries = Object.fromEntries(
    kml(xmlDocument).features.map((feature) => [feature.properties.name, feature.geometry]),
  );
  return { waypoints, xmlDocument, geometries };
}

it("has the site's boundary", () => {
  expect(getPolygonAreaM2(exportKml(createGridMission()).geometries.Boundary)).toBeCloseTo(100_000, -1);
});

it("has an orbit's circle as its boundary", () => {
  expect(getPolygonAreaM2(exportKml(createOrbitMission()).geometries.Boundary)).toBeCloseTo(Math.PI * 60 ** 2, -2);
});

it("has holes and drawn zones as exclusion zones", () => {
  const polygon = toPolygon(createRectangle(400, 250), { holes: [createRectangle(20, 20, [60, 100])] });
  const { geometries } = exportKml(
    createGridMission({ polygon, exclusionZones: [toPolygon(createRectangle(30, 30, [250, 100]))] }),
  );
  const areasM2 = [geometries["Zone 1"], geometries["Zone 2"]].map(getPolygonAreaM2);
  expect(areasM2).toEqual([expect.closeTo(400, 0), expect.closeTo(900, 0)]);
});

it("has the route through every waypoint, with its altitude", () => {
  const { waypoints, geometries } = exportKml(createGridMission());
  expect(geometries.Route.coordinates).toEqual(
    waypoints.map(({ lat, lon }) => [expect.closeTo(lon, 7), expect.closeTo(lat, 7), 60]),
  );
});

it("keeps markup in a mission's name as text", () => {
  const title = `基坑 <A&B> "]]>`;
  const { xmlDocument } = exportKml(createGridMission(), { ...LABELS, title });
  expect(xmlDocument.getElementsByTagName("name")[0].textContent).toBe(title);
});
