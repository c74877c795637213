import { expect, test } from "vitest";
import { createChange } from "../changes.js";
import { createProtocolDevice } from "../protocolDevice.js";
import { createCredentials, signInToNewAccount } from "../testServer.js";
import { describeContract } from "./describeContract.js";

describeContract("sessions", (backend) => {
  test("login returns the user and nothing else of the account", async () => {
    const { email, user } = await signInToNewAccount(backend, { language: "zh" });
    expect(user).toEqual({ id: expect.any(String), email, language: "zh", units: "metric" });
  });

  test("login ignores the case of an email and spaces around it", async () => {
    const { email, password } = await signInToNewAccount(backend);
    const { user } = await backend.apiClient.login({ email: ` ${email.toUpperCase()} `, password });
    expect(user.email).toBe(email);
  });

  test("an unknown email and a wrong password fail alike", async () => {
    const { email } = await signInToNewAccount(backend);
    const wrongPassword = await backend.apiClient.login({ email, password: "wrong" }).catch((error) => error);
    const unknownEmail = await backend.apiClient.login(createCredentials()).catch((error) => error);
    expect(wrongPassword).toMatchObject({ code: "invalidCredentials", status: 401 });
    expect(unknownEmail).toEqual(wrongPassword);
  });

  test.each([
    ["pullChanges", 0],
    ["pushChanges", []],
    ["geocode", "Reading"],
    ["logout", undefined],
  ])("%s refuses a token after logout", async (methodName, parameter) => {
    const { token } = await signInToNewAccount(backend);
    await backend.apiClient.logout(token);
    await expect(backend.apiClient[methodName](token, parameter)).rejects.toMatchObject({
      code: "unauthorized",
      status: 401,
    });
  });

  test("logout leaves the account's other sessions", async () => {
    const account = await signInToNewAccount(backend);
    const { token } = await backend.apiClient.login(account);
    await backend.apiClient.logout(account.token);
    await expect(backend.apiClient.pullChanges(token, 0)).resolves.toMatchObject({ hasMore: false });
  });

  test("language and units changed on two devices both reach the next login", async () => {
    const account = await signInToNewAccount(backend);
    await createProtocolDevice(backend.apiClient, account.token).push(
      createChange("user", { data: { language: "zh" } }),
    );
    await createProtocolDevice(backend.apiClient, account.token).push(
      createChange("user", { data: { units: "imperial" } }),
    );
    const { user } = await backend.apiClient.login(account);
    expect(user).toMatchObject({ language: "zh", units: "imperial" });
  });

  test.each([
    ["Reading", { label: "Reading, United Kingdom", lat: 51.45, lon: -0.97 }],
    ["深圳", { label: "深圳（Shenzhen），中国", lat: 22.55, lon: 114.07 }],
  ])("geocode finds %s", async (query, { label, lat, lon }) => {
    const { token } = await signInToNewAccount(backend);
    const [place] = await backend.apiClient.geocode(token, query);
    expect(place).toEqual({ label, lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1) });
  });
});
