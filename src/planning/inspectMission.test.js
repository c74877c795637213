import { createGridMission, PHANTOM } from "../../test/planningFixtures.js";
import { inspectMission } from "./inspectMission.js";

const mission = createGridMission({ altitudeM: 150 });

test("a valid mission has its warnings and a preview", () => {
  expect(inspectMission(mission, PHANTOM, { altitudeLimitM: 200 })).toMatchObject({
    warnings: [{ code: "aboveDefaultAltitudeLimit" }],
    preview: { projection: { lineCount: 4 } },
  });
});

test("a mission over the user's altitude limit has an error and no preview", () => {
  expect(inspectMission(mission, PHANTOM)).toMatchObject({ errors: [{ code: "outOfRange" }], preview: null });
});
