import { createApiClient } from "../../src/api/createApiClient.js";
import { pushOutbox } from "../../src/sync/pushOutbox.js";
import { SERVER_URL } from "./environment.js";
import { signIn } from "./signIn.js";

/** Pushes `repositories` to `account` as another device would, then signs in. */
export async function signInToSeededAccount({ page, t, account }, repositories) {
  const apiClient = createApiClient({ baseUrl: SERVER_URL });
  const { token } = await apiClient.login(account);
  await pushOutbox({ repositories, apiClient, token });
  await signIn(page, t, account);
}
