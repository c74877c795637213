const TIME_SLICE_MS = 12;

/** Runs the generator `steps` to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs the generator `steps` for one time slice, or to its end if that is sooner. Returns its last iterator result. */
export function runTimeSlice(steps, clock) {
  const endMs = clock.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done && clock.now() < endMs) step = steps.next();
  return step;
}

/**
 * Runs the generator `steps` in time slices, so that taps and telemetry are handled in between.
 * The optional `onProgress` receives the last yielded value after each slice, and may throw to cancel.
 */
export async function runStepsInSlices(steps, { clock, onProgress }) {
  let step = runTimeSlice(steps, clock);
  while (!step.done) {
    await new Promise((resolve) => clock.setTimeout(resolve, 0));
    onProgress?.(step.value);
    step = runTimeSlice(steps, clock);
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
