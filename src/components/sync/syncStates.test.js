import { getBlockingReason, getShownState } from "./syncStates.js";

test.each([
  { isOnline: true, errorCode: null, expected: null },
  { isOnline: false, errorCode: "internalError", expected: "offline" },
  { isOnline: true, errorCode: "unexpectedResponse", expected: "unexpectedResponse" },
  { isOnline: true, errorCode: "unavailable", expected: "serverError" },
])("the reason for isOnline=$isOnline and errorCode=$errorCode is $expected", ({ expected, ...status }) => {
  expect(getBlockingReason(status)).toBe(expected);
});

test.each([
  { syncState: "local", isPushing: true, blockingReason: null, expected: "syncing" },
  { syncState: "local", isPushing: false, blockingReason: "offline", expected: "local" },
  { syncState: "local", isPushing: false, blockingReason: "serverError", expected: "failed" },
  { syncState: "synced", isPushing: true, blockingReason: "serverError", expected: "synced" },
])(
  "a $syncState row with isPushing=$isPushing and blockingReason=$blockingReason is $expected",
  ({ expected, ...status }) => {
    expect(getShownState(status)).toBe(expected);
  },
);
