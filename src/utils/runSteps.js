const TIME_SLICE_MS = 12;

/** Runs the generator `steps` to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Runs the generator `steps` in time slices, so that taps and telemetry are handled in between.
 * The optional `onProgress` receives the last yielded value after each slice, and may throw to cancel.
 */
export async function runStepsInSlices(steps, { clock, onProgress }) {
  let sliceStartMs = clock.now();
  let step = steps.next();
  while (!step.done) {
    if (clock.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => clock.setTimeout(resolve, 0));
      onProgress?.(step.value);
      sliceStartMs = clock.now();
    }
    step = steps.next();
  }
  return step.value;
}

/** Runs the generator `steps` as the part of a longer task that spans the progress `start` to `end`. */
export function* scaleProgress(steps, start, end) {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
