import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "./crashReporter.js";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

function getSentryOptions() {
  createCrashReporter({ dsn: "https://key@sentry.example.com/1" });
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => Sentry.init.mockClear());

test("Sentry is not started without a DSN", () => {
  createCrashReporter({ dsn: undefined });
  expect(Sentry.init).not.toHaveBeenCalled();
});

test("a request's breadcrumb is dropped", () => {
  expect(
    getSentryOptions().beforeBreadcrumb({ category: "xhr", data: { url: "https://example.com/18/1/2" } }),
  ).toBeNull();
});

test("a sync breadcrumb is kept", () => {
  const breadcrumb = { category: "sync", message: "Push failed: code=unreachable", timestamp: 1 };
  expect(getSentryOptions().beforeBreadcrumb(breadcrumb)).toEqual(breadcrumb);
});

test.each([
  ["a coordinate", "51.46085"],
  ["a tile URL", "https://tiles.example.com/18/130360/87232.jpg"],
  ["a token", "x7Kq_".repeat(9)],
])("%s is removed from an error's message", (_description, secret) => {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ value: `Failed at ${secret}` }] } });
  expect(event.exception.values[0].value).toBe("Failed at [redacted]");
});
