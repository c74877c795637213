import { strFromU8, unzipSync } from "fflate";
import { parseKmz, parseLitchiCsv, parseXml } from "../test/parseMissionFiles.js";
import { expect, test } from "./support/fixtures.js";
import { getButton } from "./support/locators.js";
import {
  injectSharingFailure,
  CRANE_ZONE,
  downloadExport,
  getFormatButton,
  openExportDialog,
  tapTakeOffMap,
} from "./support/missionExport.js";
import { readProjection } from "./support/planner.js";

test.use({ isSignedIn: false });

const MAVIC = { droneModelId: "mavic3Enterprise" };

async function downloadKmz(page, t) {
  const { fileName, bytes } = await downloadExport(page, getButton(page, t("missionExport.kmz.share")));
  const { config, waylines } = parseKmz(bytes);
  return { fileName, config, photoCount: waylines[0].filter(({ takePhoto }) => takePhoto).length };
}

test("a KMZ has every planned photo and a safe default profile", async ({ page, t, account }) => {
  await openExportDialog({ page, t, account }, { mission: MAVIC });
  await getFormatButton(page, t, "kmz").click();

  expect(await downloadKmz(page, t)).toMatchObject({
    fileName: "North field.kmz",
    photoCount: await readProjection(page, "photoCount"),
    config: { executeRCLostAction: "goBack", globalRTHHeight: "60" },
  });
});

test("a paused mission exports its remainder unless the whole is chosen", async ({ page, t, account }) => {
  await openExportDialog({ page, t, account }, { mission: MAVIC, photoCount: 40 });
  await getFormatButton(page, t, "kmz").click();
  const remainder = await downloadKmz(page, t);
  // A tap outside the dialog goes back one step.
  await page.mouse.click(200, 40);
  await page.getByRole("radio", { name: t("missionExport.wholeMission") }).click();
  await getFormatButton(page, t, "kmz").click();
  const whole = await downloadKmz(page, t);

  expect(remainder).toMatchObject({ fileName: "North field from photo 41.kmz", photoCount: whole.photoCount - 40 });
});

test("a Phantom exports to Litchi in files of at most 99 rows, with the settings on screen", async ({
  page,
  t,
  account,
}) => {
  await openExportDialog({ page, t, account }, { mission: { droneModelId: "phantom4Pro" } });
  await expect(getFormatButton(page, t, "kmz")).toBeDisabled();
  await getFormatButton(page, t, "litchi").click();
  await expect(page.getByTestId("export-setting-pathMode")).toContainText("Straight lines");
  const { bytes } = await downloadExport(page, getButton(page, t("missionExport.litchi.share")));

  const rowCounts = Object.values(unzipSync(bytes)).map((fileBytes) => parseLitchiCsv(strFromU8(fileBytes)).length);
  expect(rowCounts).toEqual([99, (await readProjection(page, "photoCount")) - 99]);
});

test("a mission with an exclusion zone needs a take-off point outside it", async ({ page, t, account }) => {
  await openExportDialog({ page, t, account }, { mission: { ...MAVIC, exclusionZones: [CRANE_ZONE] } });
  await getFormatButton(page, t, "kmz").click();
  await tapTakeOffMap(page, 0.5, 0.5);
  await expect(page.getByText(t("missionExport.errors.homeInExclusionZone"))).toBeVisible();
  await expect(getButton(page, t("common.continue"))).toBeDisabled();

  await tapTakeOffMap(page, 0.1, 0.5);
  await getButton(page, t("common.continue")).click();
  expect((await downloadKmz(page, t)).config.globalRTHHeight).toBe("95");
});

test("Project detail exports a KML that keeps the mission's name", async ({ page, t, account }) => {
  const name = "基坑 <A&B>";
  await openExportDialog({ page, t, account }, { mission: { name } });
  await getButton(page, t("common.close")).click();
  await getButton(page, t("common.back")).click();
  await getButton(page, t("projects.actions", { name })).click();
  await getButton(page, t("projects.detail.export")).click();
  const { bytes } = await downloadExport(page, getFormatButton(page, t, "kml"));

  expect(parseXml(bytes.toString()).getElementsByTagName("name")[0].textContent).toBe(name);
});

test("a failed share says what to do", async ({ page, t, account }) => {
  await openExportDialog({ page, t, account });
  await injectSharingFailure(page);
  await getFormatButton(page, t, "kml").click();

  await expect(page.getByRole("alert")).toContainText(t("missionExport.errors.shareFailed"));
});
