import { expect, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import {
  chooseDroneModel,
  chooseImperialUnits,
  chooseMenuItem,
  createRectangle,
  createSitePolygon,
  dragHandle,
  getProjection,
  getVertices,
  importBoundary,
  readProjection,
  renameMission,
  saveMission,
  setField,
  SITE,
  startHandleDrag,
  startMission,
  tapCorners,
} from "./support/planner.js";
import { createProject } from "./support/projects.js";

const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = [
  [250, 250],
  [650, 250],
  [650, 520],
  [250, 520],
];
const SQUARE = [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT];

async function planTenHectares(page, t) {
  await importBoundary(page, t, createRectangle(400, 250));
  await chooseDroneModel(page, "Phantom 4 Pro");
  await setField(page, t, "altitudeM", 60);
}

async function answerHighestGround(page, t, heightM) {
  await getButton(page, "Enter height").click();
  await getTextbox(page, "Height above take-off").fill(String(heightM));
  await getButton(page.getByRole("dialog"), t("common.done")).click();
}

test.describe("a new grid mission", () => {
  test.beforeEach(async ({ page, t }) => {
    await createProject(page, t);
    await startMission(page, t);
  });

  test("acceptance check 2: 10 ha at 60 m and 80/70 shows a GSD of 1.65, photos and batteries", async ({ page, t }) => {
    await planTenHectares(page, t);
    await setField(page, t, "frontOverlapPct", 80);
    await setField(page, t, "sideOverlapPct", 70);

    await expect(getProjection(page, "areaM2")).toHaveText("Area10.0 ha");
    await expect(getProjection(page, "gsdCm")).toHaveText("GSD1.65 cm/px");
    await expect(getProjection(page, "photoCount")).toHaveText("Photos350");
    await expect(getProjection(page, "batteries")).toHaveText("Batteries1");
  });

  test("acceptance check 3: a self-intersecting polygon disables Save and shows an error", async ({ page }) => {
    await tapCorners(page, [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT]);

    await expect(getButton(page, "Save")).toBeDisabled();
    await expect(page.getByTestId("plan-error")).toContainText("The boundary crosses itself");
    await expect(page.getByText("Edges cross")).toBeVisible();
  });

  test("acceptance check 4: an overlap of 95% is rejected with its range", async ({ page, t }) => {
    await importBoundary(page, t, createRectangle(400, 250));
    await expect(getButton(page, "Save")).toBeEnabled();

    await setField(page, t, "frontOverlapPct", 95);

    await expect(page.getByText("Enter a value from 50% to 90%.")).toBeVisible();
    await expect(getButton(page, "Save")).toBeDisabled();
  });

  test("dragging a corner updates the area before release, and is one undo step", async ({ page }) => {
    await tapCorners(page, SQUARE);
    const areaHa = await readProjection(page, "areaM2");

    await startHandleDrag(page, "vertex-2", [80, 80]);
    await expect.poll(() => readProjection(page, "areaM2")).toBeGreaterThan(areaHa);
    await expect(page.getByText("Start", { exact: true })).toBeHidden();
    await page.mouse.up();
    await expect(page.getByText("Start", { exact: true })).toBeVisible();

    await getButton(page, "Undo").click();
    await expect.poll(() => readProjection(page, "areaM2")).toBe(areaHa);
    await getButton(page, "Redo").click();
    await expect.poll(() => readProjection(page, "areaM2")).toBeGreaterThan(areaHa);
  });

  test("dragging a midpoint inserts a corner", async ({ page }) => {
    await tapCorners(page, SQUARE);
    const areaHa = await readProjection(page, "areaM2");

    await dragHandle(page, "midpoint-2", [90, 0]);

    await expect(getVertices(page)).toHaveCount(5);
    expect(await readProjection(page, "areaM2")).toBeGreaterThan(areaHa);
  });

  test("a tapped corner can be deleted", async ({ page }) => {
    await tapCorners(page, SQUARE);

    await page.getByTestId("vertex-2").click();
    await getButton(page, "Delete").click();

    await expect(getVertices(page)).toHaveCount(3);
  });

  test("dragging a slider changes the estimates and then the route", async ({ page, t }) => {
    await planTenHectares(page, t);
    const { x, y, width, height } = await page.getByRole("slider", { name: "Altitude" }).boundingBox();

    await page.mouse.move(x + width * 0.4, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.9, y + height / 2, { steps: 5 });
    await expect.poll(() => readProjection(page, "photoCount")).toBeLessThan(200);
    await page.mouse.up();

    await expect(page.getByText("Start", { exact: true })).toBeVisible();
  });

  test("an exclusion zone removes photos and is saved with its height", async ({ page, t }) => {
    await planTenHectares(page, t);

    await getButton(page, "Add exclusion zone").click();
    await tapCorners(page, [
      [420, 320],
      [560, 320],
      [490, 440],
    ]);
    await getTextbox(page, "Height (optional)").fill("45");
    await getButton(page, "Done").click();
    await saveMission(page, t);

    expect(await readProjection(page, "photoCount")).toBeLessThan(350);
    await expect(page.getByText("45 m", { exact: true })).toBeVisible();
  });

  test("a target GSD sets the altitude", async ({ page, t }) => {
    await planTenHectares(page, t);

    await getButton(page, t("planner.advanced.gridTitle")).click();
    await setField(page, t, "targetGsd", "2,0");

    await expect(getTextbox(page, "Altitude")).toHaveValue("72.9");
    await expect(getProjection(page, "gsdCm")).toHaveText("GSD2.00 cm/px");
  });

  test("Fastest replaces a slower line direction", async ({ page, t }) => {
    await planTenHectares(page, t);
    await getButton(page, t("planner.advanced.gridTitle")).click();
    await setField(page, t, "lineDirectionDeg", 30);
    const slowDurationMin = await readProjection(page, "durationS");

    await getButton(page, "Fastest").click();

    await expect.poll(() => readProjection(page, "durationS")).toBeLessThan(slowDurationMin);
  });

  test("high ground fails the capture standard until its one-tap fix is applied", async ({ page, t }) => {
    await planTenHectares(page, t);
    await expect(page.getByTestId("capture-standard")).toHaveAccessibleName("Capture standard: enter height");

    await answerHighestGround(page, t, 20);
    await getButton(page, "Below capture standard").click();
    await expect(page.getByTestId("check-overlap")).toContainText("turns 80/70 into 70/55");
    await getButton(page.getByTestId("check-overlap"), "Apply fix").click();

    await expect(page.getByRole("dialog", { name: "Meets capture standard" })).toBeVisible();
  });

  test("the highest ground is asked once for a project", async ({ page, t }) => {
    await importBoundary(page, t, createRectangle(400, 250));
    await answerHighestGround(page, t, 5);
    await expect(page.getByRole("dialog")).toBeHidden();
    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();

    await startMission(page, t);
    await importBoundary(page, t, createRectangle(400, 250));

    await expect(page.getByTestId("capture-standard")).toHaveAccessibleName("Meets capture standard");
  });

  test("a site that needs several batteries has its swaps on the route", async ({ page, t }) => {
    await planTenHectares(page, t);
    await importBoundary(page, t, createRectangle(700, 500));

    await expect(page.getByText("Swap 1")).toBeVisible();
  });

  test("the card says how many batteries to bring when the return threshold needs more", async ({ page, t }) => {
    await planTenHectares(page, t);

    await setField(page, t, "speedMs", 4);

    await expect(getProjection(page, "batteries")).toHaveText("Batteries1 (bring 2)");
  });

  test("an imported hole is saved with its height", async ({ page, t }) => {
    const coordinates = [...createRectangle(400, 250).coordinates, ...createRectangle(60, 40).coordinates];
    await importBoundary(page, t, { type: "Polygon", coordinates });

    await getButton(page, /^Boundary hole 1/).click();
    await getTextbox(page, t("planner.zone.height")).fill("45");
    await getButton(page, t("common.done")).click();
    await saveMission(page, t);

    await expect(getVisibleText(page, "45 m")).toBeVisible();
  });

  test("saving twice keeps one mission, under its new name", async ({ page, t }) => {
    await importBoundary(
      page,
      t,
      createSitePolygon([
        [0, 0],
        [200, 0],
        [0, 150],
      ]),
    );
    await saveMission(page, t);
    await getButton(page, "Edit").click();
    await renameMission(page, t, "East triangle");
    await saveMission(page, t);

    await getButton(page, "Back").click();

    await expect(page.getByTestId("mission-card")).toHaveCount(1);
    await expect(page.getByTestId("mission-card")).toContainText("East triangle");
  });

  test("an unsaved mission can be exported", async ({ page, t }) => {
    await planTenHectares(page, t);

    await chooseMenuItem(page, t, "export");

    await expect(page.getByRole("dialog")).toContainText("350 photos");
  });

  test("Locate me shows the operator's position", async ({ page, context, t }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: SITE.lat, longitude: SITE.lon });

    await getButton(page, "Locate me").click();

    await expect(page.getByLabel(t("map.markers.operator"))).toBeVisible();
  });

  test("the double grid mode adds a second, oblique pass", async ({ page, t }) => {
    await planTenHectares(page, t);

    await page.getByRole("radio", { name: "Double grid" }).click();

    await expect(getProjection(page, "lineCount")).toHaveText("Lines25");
    await expect(getTextbox(page, "Gimbal pitch")).toHaveValue("-60");
  });

  test("a denied location is explained", async ({ page, t }) => {
    await getButton(page, "Locate me").click();

    await expect(getButton(page, t("common.openSystemSettings"))).toBeVisible();
  });
});

test("in imperial units, 400 ft is over the altitude limit", async ({ page, t }) => {
  await chooseImperialUnits(page, t);
  await createProject(page, t);
  await startMission(page, t);
  await expect(getTextbox(page, "Altitude")).toHaveValue("262");

  await setField(page, t, "altitudeM", 400);

  await expect(page.getByText("Enter a value from 66 ft to 394 ft.")).toBeVisible();
});

test("a first valid mission takes 12 taps or fewer from Projects", async ({ page, t }) => {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener("pointerdown", () => globalThis.tapCount++, true);
  });

  await createProject(page, t);
  await startMission(page, t);
  await tapCorners(page, SQUARE);
  await saveMission(page, t);

  const typedFieldCount = 2;
  expect((await page.evaluate(() => globalThis.tapCount)) + typedFieldCount).toBeLessThanOrEqual(12);
});
