import { expect, test } from "./support/fixtures.js";
import { getTextbox } from "./support/locators.js";
import { dragHandle, getProjection, saveMission, setField, startMission } from "./support/planner.js";
import { createProject } from "./support/projects.js";

test.describe("a new orbit", () => {
  test.beforeEach(async ({ page, t }) => {
    await createProject(page, t, { jobType: "objectModel" });
    await startMission(page, t);
    await page.mouse.click(450, 400);
    await page.getByTestId("orbit-center").waitFor();
  });

  test("dragging the radius handle changes the radius", async ({ page }) => {
    await dragHandle(page, "orbit-radius", [40, 0]);

    await expect.poll(async () => Number(await getTextbox(page, "Radius").inputValue())).toBeGreaterThan(60);
  });

  test("dragging the centre moves the whole circle", async ({ page }) => {
    const getRadiusHandleY = async () => (await page.getByTestId("orbit-radius").boundingBox()).y;
    const initialY = await getRadiusHandleY();

    await dragHandle(page, "orbit-center", [0, 100]);

    await expect.poll(getRadiusHandleY).toBeCloseTo(initialY + 100, -1);
  });

  test("a tall object adds a ring and meets the standard", async ({ page, t }) => {
    await setField(page, t, "objectHeightM", 60);

    await expect(getProjection(page, "lineCount")).toHaveText("Rings2");
    await expect(page.getByTestId("capture-standard")).toHaveAccessibleName("Meets capture standard");
  });

  test("a saved orbit keeps its radius", async ({ page, t }) => {
    await setField(page, t, "radiusM", 35);

    await saveMission(page, t);

    await expect(page.getByTestId("mission-settings")).toContainText("Radius35 m");
  });
});
