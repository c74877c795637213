import { runStepsInSlices } from "./runSteps.js";

/** Returns steps that each take 20 ms of `clock`, and the number that have run. */
function createSlowSteps() {
  const progress = { stepCount: 0 };
  const clock = { now: () => progress.stepCount * 20, setTimeout };
  function* generateSteps() {
    while (progress.stepCount < 4) yield ++progress.stepCount / 4;
    return "result";
  }
  return { steps: generateSteps(), clock, progress };
}

it("reports the progress between slices and returns the result", async () => {
  const { steps, clock } = createSlowSteps();
  const fractions = [];
  const result = await runStepsInSlices(steps, { clock, onProgress: (fraction) => fractions.push(fraction) });
  expect({ result, fractions }).toEqual({ result: "result", fractions: [0.25, 0.5, 0.75, 1] });
});

it("runs no further step once onProgress throws", async () => {
  const { steps, clock, progress } = createSlowSteps();
  function cancel() {
    throw new Error("cancelled");
  }
  await expect(runStepsInSlices(steps, { clock, onProgress: cancel })).rejects.toThrow("cancelled");
  expect(progress.stepCount).toBe(1);
});
