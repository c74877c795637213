import { pasteCoordinates } from "./support/boundaryImport.js";
import { findEnglishWords } from "./support/findEnglishWords.js";
import { expect, test } from "./support/fixtures.js";
import { answerObstacle, callSimulator, FLIGHT_TIMEOUT, passPreflight } from "./support/flight.js";
import { getButton, getTextbox } from "./support/locators.js";
import { getFormatButton } from "./support/missionExport.js";
import {
  chooseMenuItem,
  createRectangle,
  importBoundary,
  openPreflight,
  saveMission,
  startMission,
} from "./support/planner.js";
import { submitProject } from "./support/projects.js";
import { signIn } from "./support/signIn.js";
import { openPhotoPositions } from "./support/summary.js";

const PROJECT_NAME = "滨江物流园";
const MISSION_NAME = "每周测绘";

/** Returns the checks that the audit makes at each screen and dialog. */
function createScreenAudit(page, t) {
  const dialog = page.getByRole("dialog").last();
  const press = (key, values) => getButton(page, t(key, values)).last().click();

  async function expectChinese(name, locator = dialog) {
    await locator.waitFor(FLIGHT_TIMEOUT);
    expect.soft(await findEnglishWords(page), name).toEqual([]);
  }

  /** Checks the dialog that is opening, and closes it with the button labelled `closeKey`. */
  async function visitDialog(name, closeKey = "common.cancel") {
    await expectChinese(name);
    await getButton(dialog, t(closeKey)).click();
  }

  return { page, t, press, expectChinese, visitDialog };
}

async function visitProjects({ page, t, press, expectChinese, visitDialog }) {
  await expectChinese("empty Projects", page.getByText(t("projects.emptyTitle")));
  await press("projects.create");
  await getTextbox(page, t("projects.form.notes")).fill("东门进场");
  await press("projects.form.submitNew");
  await expectChinese("Project form", page.getByRole("alert"));
  await press("common.back");
  await visitDialog("discard", "common.discard");
  await submitProject(page, t, { name: PROJECT_NAME });
  await press("sync.states.synced");
  await visitDialog("sync details", "common.close");
  for (const actionKey of ["projects.rename", "common.delete"]) {
    await press("projects.actions", { name: PROJECT_NAME });
    await expectChinese("project menu", page.getByTestId("menu-surface"));
    await press(actionKey);
    await visitDialog(actionKey);
  }
  await getButton(page, PROJECT_NAME).click();
  await expectChinese("empty Project detail", page.getByText(t("projects.detail.noMissionsTitle")));
}

async function visitPlanner({ page, t, press, expectChinese, visitDialog }) {
  await startMission(page, t);
  await expectChinese("empty planner", page.getByTestId("drone-model"));
  await chooseMenuItem(page, t, "import");
  await pasteCoordinates(page, t, "51.461, -0.978\n51.461, -0.976\n51.460, -0.977");
  await getButton(page.getByRole("dialog"), t("common.back")).waitFor();
  await visitDialog("axis order", "common.back");
  await visitDialog("boundary import");
  await importBoundary(page, t, createRectangle(320, 200), MISSION_NAME);
  await press("planner.advanced.gridTitle");
  await page.getByTestId("drone-model").click();
  await visitDialog("drone model");
  await press("planner.rename");
  await visitDialog("mission name");
  await press("planner.ground.answer");
  await expectChinese("highest ground");
  await getTextbox(page, t("planner.ground.height")).fill("20");
  await press("common.done");
  await press("planner.standard.badge.fail");
  await visitDialog("capture standard", "common.close");
  await saveMission(page, t);
  await press("planner.tools.downloadMap");
  await expectChinese("offline map");
  await press("map.offline.download");
  await getButton(page, t("common.done")).waitFor(FLIGHT_TIMEOUT);
  await visitDialog("map download", "common.done");
  await chooseMenuItem(page, t, "export");
  for (const format of ["kmz", "litchi"]) {
    await getFormatButton(page, t, format).click();
    await visitDialog(`${format} export`, "common.back");
  }
  await visitDialog("export formats", "common.close");
}

async function visitFlight({ page, t, press, expectChinese, visitDialog }) {
  await openPreflight(page, t);
  for (const sensor of ["compass", "imu"]) {
    await press("preflight.calibrateSensor", { sensor: t(`preflight.items.${sensor}`) });
    await visitDialog(`${sensor} calibration`);
  }
  await passPreflight(page, t);
  await answerObstacle(page, t, "none");
  await press("safety.confirm");
  await press("safety.takeOff");
  await expectChinese("Safety wizard");
  await callSimulator(page, "setSpeed", 5);
  await press("safety.takeOffNow");
  await page.getByTestId("photo-count").filter({ hasText: /[1-9]/ }).waitFor(FLIGHT_TIMEOUT);
  await callSimulator(page, "setSpeed", 1);
  await page.evaluate(() => globalThis.swathlineDev.navigationRef.goBack());
  await visitDialog("leaving a flight", "flight.leaveDialog.stay");
  await callSimulator(page, "setBattery", 30);
  await visitDialog("low battery", "flight.understood");
  await callSimulator(page, "setSpeed", 20);
  await expectChinese("battery swap", page.getByTestId("ground-dialog"));
  await press("flight.abort");
  await visitDialog("abort", "flight.abort");
  await openPhotoPositions(page, t);
  await visitDialog("summary and photo positions", "common.close");
  await press("common.done");
  await expectChinese("Project detail", page.getByTestId("mission-card"));
  await page.getByRole("radio", { name: t("projects.detail.flights") }).click();
  await expectChinese("flights", page.getByTestId("flight-row"));
  await press("common.back");
}

async function visitOffice({ page, t, press, expectChinese, visitDialog }) {
  await page.getByRole("tab", { name: t("common.tabs.analytics") }).click();
  await expectChinese("Analytics", page.getByTestId("metric-chart"));
  await press("analytics.projectFilter", { name: t("analytics.allProjects") });
  await visitDialog("project filter");
  await page.getByRole("tab", { name: t("common.tabs.settings") }).click();
  await page.getByRole("button", { name: t("settings.imagery.title") }).click();
  await visitDialog("imagery source");
  await page.getByTestId("offline-area").getByRole("button").click();
  await visitDialog("removing an offline map");
  await page.getByRole("button", { name: t("settings.credits.title") }).click();
  await visitDialog("credits", "common.close");
  await press("settings.account.signOut");
  await visitDialog("sign out");
}

test.use({ language: "zh", locale: "en-GB", isSignedIn: false });

test("acceptance check 11: with the language set to Chinese, every screen and dialog is in Chinese", async ({
  page,
  t,
  account,
}) => {
  test.slow();
  const audit = createScreenAudit(page, t);
  await page.getByRole("radio", { name: "简体中文" }).click({ timeout: 90_000 });
  await audit.expectChinese("Sign-in", page.getByRole("heading", { name: "登录" }));
  await signIn(page, t, account);
  await visitProjects(audit);
  await visitPlanner(audit);
  await visitFlight(audit);
  await visitOffice(audit);
});
