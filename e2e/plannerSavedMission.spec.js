import { expect, test } from "./support/fixtures.js";
import { getButton, getVisibleText } from "./support/locators.js";
import { getVertices, planMission, renameMission, saveMission, setField } from "./support/planner.js";
import { createProject } from "./support/projects.js";
import { openSeededMission } from "./support/seedMission.js";

test("a saved mission ignores a tap on the map until Edit is pressed", async ({ page, t }) => {
  await createProject(page, t);
  await planMission(page, t);

  await page.mouse.click(200, 150);
  await expect(getVertices(page)).toHaveCount(0);
  await getButton(page, "Edit").click();

  await expect(getVertices(page)).toHaveCount(4);
  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("a tap in edit mode inserts a corner into a saved boundary", async ({ page, t }) => {
  await createProject(page, t);
  await planMission(page, t);
  await getButton(page, "Edit").click();
  await expect(getVertices(page)).toHaveCount(4);

  await page.mouse.click(330, 130);

  await expect(getVertices(page)).toHaveCount(5);
});

test.describe("a flown mission", () => {
  test.use({ isSignedIn: false });

  test("a paused mission asks before editing, and a rename keeps its progress", async ({ page, t, account }) => {
    await openSeededMission(page, t, account, { photoCount: 40 });

    await getButton(page, "Edit").click();
    await getButton(page, "Edit anyway").click();
    await renameMission(page, t, "North field, day two");
    await saveMission(page, t);

    await expect(getButton(page, "Resume from photo 41")).toBeVisible();
  });

  test("a paused mission with a new route is saved as a mission that starts again", async ({ page, t, account }) => {
    await openSeededMission(page, t, account, { photoCount: 40 });

    await getButton(page, "Edit").click();
    await getButton(page, "Edit anyway").click();
    await setField(page, t, "altitudeM", 75);
    await saveMission(page, t);

    await expect(page.getByTestId("mission-state")).toContainText("Ready");
    await getButton(page, "Back").click();
    await expect(getVisibleText(page, "Aborted")).toBeVisible();
  });

  test("an aborted mission is read-only and offers Fly again", async ({ page, t, account }) => {
    await openSeededMission(page, t, account, { state: "aborted", photoCount: 40 });
    await expect(getButton(page, "Edit")).toBeHidden();

    await getButton(page, "Fly again").click();

    await expect(getVisibleText(page, "North field (2)").first()).toBeVisible();
  });
});
