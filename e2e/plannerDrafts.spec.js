import { expect, test } from "./support/fixtures.js";
import { getButton } from "./support/locators.js";
import {
  chooseMenuItem,
  createRectangle,
  importBoundary,
  planMission,
  saveMission,
  setField,
  startMission,
  tapCorners,
} from "./support/planner.js";
import { createProject } from "./support/projects.js";

const CORNERS = [
  [250, 250],
  [650, 520],
  [250, 520],
];

const getVertices = (page) => page.getByTestId(/^vertex-/);

test.describe("a new mission", () => {
  test.beforeEach(async ({ page, t }) => {
    await createProject(page, t);
    await startMission(page, t);
  });

  test("leaving with unsaved edits asks first", async ({ page, t }) => {
    await importBoundary(page, t, createRectangle(400, 250));

    await getButton(page, "Back").click();
    await getButton(page, "Keep editing").click();
    await expect(getVertices(page)).toHaveCount(4);

    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await expect(getButton(page, t("projects.detail.newMission"))).toBeVisible();
    await expect(page.getByTestId("mission-card")).toHaveCount(0);
  });

  test("a valid plan can be saved on leaving", async ({ page, t }) => {
    await importBoundary(page, t, createRectangle(400, 250));

    await getButton(page, "Back").click();
    await getButton(page, "Save and leave").click();

    await expect(page.getByTestId("mission-card")).toContainText("Ready");
  });

  test("an unfinished plan is kept as a draft, and is ready once it is finished", async ({ page, t }) => {
    await tapCorners(page, CORNERS.slice(0, 2));
    await setField(page, t, "altitudeM", "");
    await getButton(page, "Back").click();
    await getButton(page, "Save as draft").click();
    await expect(page.getByTestId("mission-card")).toContainText("Draft");

    await getButton(page.getByTestId("mission-card"), t("projects.detail.plan")).click();
    await expect(getVertices(page)).toHaveCount(2);
    await tapCorners(page, CORNERS.slice(2));
    await saveMission(page, t);
    await getButton(page, "Back").click();

    await expect(page.getByTestId("mission-card")).toContainText("Ready");
  });
});

test("an unfinished edit of a saved mission is kept as a draft copy", async ({ page, t }) => {
  await createProject(page, t);
  await planMission(page, t);
  await getButton(page, "Edit").click();
  await chooseMenuItem(page, t, "clearBoundary");

  await getButton(page, "Back").click();
  await getButton(page, "Save as draft").click();

  await expect(page.getByTestId("mission-card")).toHaveText([/Mission 1 \(copy\).*Draft/, /Mission 1.*Ready/]);
});
