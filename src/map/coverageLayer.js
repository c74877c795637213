import { createGeoJsonShape, createLayer } from "./createLayer.js";

/** Returns the layer of `coverage`, a result of `computeCoverage`, with one shape for each band. */
export function buildCoverageLayer(coverage) {
  return createLayer(
    "coverage",
    (coverage?.bands ?? []).map((band) => createGeoJsonShape(`${band.id}Coverage`, band.polygons)),
  );
}
