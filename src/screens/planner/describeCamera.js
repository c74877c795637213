/** Returns a model's resolution and shutter type, such as "20 MP · mechanical shutter". */
export function describeCamera({ imageWidthPx, imageHeightPx, hasMechanicalShutter }, t) {
  const megapixels = Math.round((imageWidthPx * imageHeightPx) / 1e6);
  return t(hasMechanicalShutter ? "planner.drone.mechanicalShutter" : "planner.drone.electronicShutter", {
    megapixels,
  });
}
