export const PLOT_PADDING = { top: 28, right: 20, bottom: 26, left: 56 };

const MAX_TICK_STEP_COUNT = 4;

/** Returns `{ ticks, decimals }` for an axis from 0 to at least `maxValue`, in steps of 1, 2 or 5 times a power of 10. */
export function getValueTicks(maxValue) {
  const topValue = maxValue > 0 ? maxValue : 1;
  const magnitude = 10 ** Math.floor(Math.log10(topValue / MAX_TICK_STEP_COUNT));
  const tickStep = [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .find((step) => step * MAX_TICK_STEP_COUNT >= topValue);
  const ticks = Array.from({ length: Math.ceil(topValue / tickStep) + 1 }, (_, index) => index * tickStep);
  return { ticks, decimals: Math.max(0, -Math.floor(Math.log10(tickStep))) };
}

/** Returns evenly spaced indexes of at most `maxLabelCount` of `intervalCount` intervals, ending with the last. */
export function getLabelledIndexes(intervalCount, maxLabelCount) {
  const stride = Math.ceil(intervalCount / Math.max(1, maxLabelCount));
  return Array.from({ length: intervalCount }, (_, index) => index).filter(
    (index) => (intervalCount - 1 - index) % stride === 0,
  );
}
