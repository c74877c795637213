import { createTestRepositories } from "../test/database.js";
import { createSampleProject } from "../test/storageFixtures.js";
import { suspendDatabaseReads } from "./support/databaseFaults.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getTextbox, getVisibleText } from "./support/locators.js";
import { submitProject } from "./support/projects.js";
import { signInToSeededAccount } from "./support/seededAccount.js";

async function chooseProjectAction(page, projectName, actionLabel) {
  await getButton(page, `Actions for ${projectName}`).click();
  await getButton(page, actionLabel).click();
}

test("acceptance check 1: an empty account shows the empty state, and creating Site A lists it", async ({
  page,
  t,
}) => {
  await expect(page.getByText("No projects yet – create your first site")).toBeVisible();
  await submitProject(page, t, { name: "Site A", site: "" });
  await expect(page.getByTestId("project-card")).toContainText("Site A");
});

test("a project appears after signing in from a second browser profile", async ({ page, t, openSecondDevice }) => {
  await submitProject(page, t, { name: "Site A" });
  await expect(page.getByTestId("project-card")).toContainText("Synced");
  await expect(getButton(await openSecondDevice(), "Site A")).toBeVisible();
});

test("renaming a project changes its card", async ({ page, t }) => {
  await submitProject(page, t, { name: "Site A" });
  await chooseProjectAction(page, "Site A", "Rename");
  await getTextbox(page, "Project name").fill("North quarry");
  await getButton(page, "Save").click();
  await expect(page.getByTestId("project-card")).toContainText("North quarry");
});

test("Undo restores a project that was deleted after its confirmation", async ({ page, t }) => {
  await submitProject(page, t, { name: "Site A" });
  await chooseProjectAction(page, "Site A", "Delete");
  await getButton(page.getByRole("dialog"), "Delete").click();
  await expect(page.getByTestId("project-card")).toHaveCount(0);
  await getButton(page, "Undo").click();
  await expect(page.getByTestId("project-card")).toContainText("Site A");
});

test("a card's sync details stay open when the device rotates", async ({ page, t }) => {
  await submitProject(page, t, { name: "Site A" });
  const card = page.getByTestId("project-card");
  await getButton(card, "Synced").click();
  const landscapeBox = await card.boundingBox();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(async () => (await card.boundingBox())?.x).toBeLessThan(landscapeBox.x);
  await expect(page.getByRole("dialog")).toBeVisible();
});

test.describe("with 40 projects", () => {
  test.use({ isSignedIn: false });

  test("the top card stays in view when the device rotates", async ({ page, t, account }) => {
    const repositories = await createTestRepositories();
    // The list sorts by newest and then by name, so both orders start at Site 10.
    for (let number = 49; number >= 10; number--) await createSampleProject(repositories, { name: `Site ${number}` });
    await signInToSeededAccount({ page, t, account }, repositories);
    await expect(page.getByText("40 sites")).toBeVisible();
    await getButton(page, "Site 10").hover();
    await page.mouse.wheel(0, 1900);
    const topCard = getButton(page, "Site 28");
    await expect(topCard).toBeInViewport();
    const landscapeBox = await topCard.boundingBox();

    await page.setViewportSize({ width: 390, height: 844 });
    await expect.poll(async () => (await topCard.boundingBox())?.x).toBeLessThan(landscapeBox.x);
    await expect(topCard).toBeInViewport();
  });
});

test("search keeps only the matching projects", async ({ page, t }) => {
  await submitProject(page, t, { name: "North quarry" });
  await submitProject(page, t, { name: "Depot roof" });
  await getTextbox(page, "Search projects").fill("QUAR");
  await expect(page.getByTestId("project-card")).toHaveText([/North quarry/]);
});

test.describe("Project form", () => {
  test.beforeEach(({ page }) => getButton(page, "New project").click());

  test("refuses an empty name beside the field", async ({ page }) => {
    await getButton(page, "Create project").click();
    await expect(page.getByRole("alert")).toContainText("Enter a name for the project.");
  });

  for (const [query, placeName, position] of [
    ["Reading", /^Reading.*United Kingdom/, /Pinned at 51\.4\d+, -0\.9/],
    ["深圳", /Shenzhen|深圳/, /Pinned at 22\.5\d+, 114\.0/],
  ]) {
    test(`pins the site that a search for ${query} finds`, async ({ page }) => {
      await getTextbox(page, "Site").fill(query);
      await getButton(page, placeName).first().click();
      await expect(page.getByText(position)).toBeVisible();
    });
  }

  test("offers the other ways to set the site when the search fails", async ({ page }) => {
    await page.route("**/geocode*", (route) => route.abort());
    await getTextbox(page, "Site").fill("Reading");
    await expect(page.getByText(/Type coordinates, tap the map or use your position/)).toBeVisible();
  });

  test("pins the site where the map is tapped", async ({ page }) => {
    await page.getByTestId("site-map").click({ position: { x: 400, y: 400 } });
    await expect(getTextbox(page, "Site")).toHaveValue(/^-?\d+\.\d{5}, -?\d+\.\d{5}$/);
  });

  test("pins the site at the operator's position", async ({ page, context }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: 22.54, longitude: 114.06 });
    await getButton(page, "Use my position").click();
    await expect(getTextbox(page, "Site")).toHaveValue("22.54000, 114.06000");
  });

  test("explains a denied location permission", async ({ page, context, t }) => {
    await context.grantPermissions([]);
    await getButton(page, "Use my position").click();
    await expect(getButton(page, t("common.openSystemSettings"))).toBeVisible();
  });

  test("asks before discarding typed text", async ({ page }) => {
    await getTextbox(page, "Project name").fill("Site A");
    await getButton(page, "Back").click();
    await expect(getVisibleText(page, "Discard your changes?")).toBeVisible();
  });
});

test("Back leaves a project that is still loading", async ({ page, t }) => {
  await submitProject(page, t, { name: "Site A" });
  await suspendDatabaseReads(page, "FROM missions");
  await getButton(page, "Site A").click();
  await expect(page.getByRole("progressbar", { name: "Loading…" })).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "New project")).toBeVisible();
});
