const waitForTimer = () => new Promise((resolve) => setTimeout(resolve, 0));
const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Resolves after the next frame is drawn, so that a spinner shows before synchronous work blocks the thread. */
export async function waitForPaint() {
  // react-query reports a pending mutation from a timer, which must run before the frame.
  await waitForTimer();
  await waitForFrame();
  await waitForTimer();
}
