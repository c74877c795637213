import * as Sentry from "@sentry/react-native";

/** URLs (a tile's path is a position), numbers precise enough to be coordinates, and token-like strings. */
const SENSITIVE_TEXT = /\b[a-z]+:\/\/\S+|-?\d+\.\d{3,}|[\w-]{32,}/gi;

function redactText(text) {
  return text?.replace(SENSITIVE_TEXT, "[redacted]");
}

function redactEvent({ request, user, extra, ...event }) {
  const exceptions = event.exception?.values.map((exception) => ({ ...exception, value: redactText(exception.value) }));
  return { ...event, message: redactText(event.message), exception: exceptions && { values: exceptions } };
}

function filterBreadcrumb({ category, message, timestamp }) {
  return category === "sync" ? { category, message: redactText(message), timestamp } : null;
}

/** Returns the reporter of unhandled errors and failed-sync breadcrumbs. Without `dsn` it sends nothing. */
export function createCrashReporter({ dsn }) {
  if (dsn) {
    Sentry.init({
      dsn,
      // The native SDKs add their own breadcrumbs, tile URLs among them, and bypass `beforeSend`.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      beforeSend: redactEvent,
      beforeBreadcrumb: filterBreadcrumb,
    });
  }
  return {
    captureException: (error) => Sentry.captureException(error),
    addBreadcrumb: (breadcrumb) => Sentry.addBreadcrumb(breadcrumb),
  };
}
