/** Resolves after the next frame is drawn, so that a spinner shows before synchronous work blocks the thread. */
export function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
