import { pullRecords } from "./pullRecords.js";
import { pushOutbox } from "./pushOutbox.js";

/** Pushes the outbox, then pulls. `options` are those of `pushOutbox` and `pullRecords`. */
export async function syncOnce(options) {
  await pushOutbox(options);
  await pullRecords(options);
}
