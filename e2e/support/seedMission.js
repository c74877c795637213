import { createApiClient } from "../../src/api/createApiClient.js";
import { syncOnce } from "../../src/sync/syncOnce.js";
import { createTestRepositories } from "../../test/database.js";
import { createSampleMission, createSampleProject, flySamplePhotos } from "../../test/storageFixtures.js";
import { SERVER_URL } from "./environment.js";
import { getButton } from "./locators.js";
import { createRectangle, SITE } from "./planner.js";
import { signIn } from "./signIn.js";

/**
 * Stores the mission "North field" in "Site A" of `account` as another device would, then signs in and opens it in the
 * planner. With `photoCount`, that many photos are flown and the mission is left in `state`.
 */
export async function openSeededMission(page, t, account, { state = "paused", photoCount = 0, project, mission } = {}) {
  const repositories = await createTestRepositories();
  const projectFields = { name: "Site A", siteLat: SITE.lat, siteLon: SITE.lon, highestGroundM: 0, ...project };
  const { id: projectId } = await createSampleProject(repositories, projectFields);
  const savedMission = await createSampleMission(repositories, {
    projectId,
    polygon: createRectangle(300, 180),
    ...mission,
  });
  if (photoCount > 0) {
    await flySamplePhotos(repositories, savedMission, photoCount);
    await repositories.missions.updateProgress(savedMission.id, { state });
  }
  const apiClient = createApiClient({ baseUrl: SERVER_URL });
  const { token } = await apiClient.login(account);
  await syncOnce({ repositories, apiClient, token });

  await signIn(page, t, account);
  await getButton(page, projectFields.name).click();
  await page.getByTestId("mission-card").getByText(savedMission.name).click();
  await page.getByTestId("mission-state").waitFor();
}
