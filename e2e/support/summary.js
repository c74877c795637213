import { readFile } from "node:fs/promises";
import { createApiClient } from "../../src/api/createApiClient.js";
import { pushOutbox } from "../../src/sync/pushOutbox.js";
import { createTestRepositories } from "../../test/database.js";
import { SERVER_URL } from "./environment.js";
import { getButton } from "./locators.js";
import { signIn } from "./signIn.js";

/** Stores `record`, a result of `createFlownMission`, in `account` as another device would. Returns the mission's id. */
async function pushFlownMission(account, record) {
  const repositories = await createTestRepositories();
  const project = await repositories.projects.create(record.project);
  const { id: missionId } = await repositories.missions.save(
    { ...record.mission, projectId: project.id },
    record.waypoints,
  );
  await repositories.safetyProfiles.save({ ...record.safetyProfile, missionId });
  for (const [index, { id: recordFlightId, ...flight }] of record.flights.entries()) {
    const { id: flightId } = await repositories.flights.start(
      { ...flight, missionId },
      { checklistResults: record.checklists[index] },
    );
    const photos = record.photos.filter((photo) => photo.flightId === recordFlightId);
    if (photos.length > 0)
      await repositories.flights.confirmPhotos(
        photos.map((photo) => ({ ...photo, flightId })),
        {},
      );
  }
  const { state, resumeWaypointIndex, homeLat, homeLon } = record.mission;
  await repositories.missions.updateProgress(missionId, { state, resumeWaypointIndex, homeLat, homeLon });

  const apiClient = createApiClient({ baseUrl: SERVER_URL });
  const { token } = await apiClient.login(account);
  const onRejection = ({ type, code }) => {
    throw new Error(`The server rejected a change: type=${type} code=${code}`);
  };
  await pushOutbox({ repositories, apiClient, token, onPushStart() {}, onRejection });
  return missionId;
}

/** Stores `record` in `account`, signs in from the Sign-in screen and opens the mission's summary. */
export async function openFlownMission({ page, t, account }, record) {
  const missionId = await pushFlownMission(account, record);
  await signIn(page, t, account);
  await getButton(page, record.project.name).click();
  await page.evaluate((params) => globalThis.swathlineDev.navigationRef.navigate("FlightSummary", params), {
    missionId,
  });
}

/** Opens the photo positions dialog from the summary. */
export function openPhotoPositions(page, t) {
  return page.getByRole("button", { name: t("summary.positions.title") }).click();
}

/** Exports `format` from the open photo positions dialog, and returns `{ fileName, text }`. */
export async function downloadPhotoPositions(page, t, format = "spreadsheet") {
  const downloadPromise = page.waitForEvent("download");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t(`summary.formats.${format}.title`) })
    .click();
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
}
