import { useCallback, useMemo, useState } from "react";
import { useIsOnline } from "../../state/useIsOnline.js";
import { useOfflineAreas } from "../offline/useOfflineAreas.js";
import { selectTileImages } from "./selectTileImages.js";
import { useImagerySource } from "./useImagerySource.js";

/** Returns the tile sources in order of preference, or null while the offline areas are being read. */
function useTileSources() {
  const { urlTemplate, attribution } = useImagerySource();
  const isOnline = useIsOnline();
  const { data: areas, isPending } = useOfflineAreas();
  return useMemo(() => {
    if (isPending) return null;
    const storedSources = (areas ?? []).map((area) => ({ id: area.id, attribution: area.attribution, area }));
    const isCurrentImagery = (source) => source.area.urlTemplate === urlTemplate;
    return [
      ...storedSources.filter(isCurrentImagery),
      ...(isOnline && urlTemplate ? [{ id: urlTemplate, attribution, urlTemplate }] : []),
      ...storedSources.filter((source) => !isCurrentImagery(source)),
    ];
  }, [areas, isPending, isOnline, urlTemplate, attribution]);
}

function removeFailures(loadStates) {
  return Object.fromEntries(Object.entries(loadStates).filter(([, loadState]) => loadState !== "failed"));
}

/**
 * Returns the `images` that draw `viewport`, whether it `hasMissingTiles`, their `attribution`,
 * `setLoadState(key, "loaded" | "failed" | "unmounted")` for each image to report with, and `retryFailedTiles()`.
 */
export function useTileImages(viewport, overscanDp) {
  const sources = useTileSources();
  const [loadStates, setLoadStates] = useState({});
  const [previousSources, setPreviousSources] = useState(sources);
  // A restored connection or a new download may supply a tile that failed before.
  if (sources !== previousSources) {
    setPreviousSources(sources);
    setLoadStates(removeFailures);
  }

  const setLoadState = useCallback((key, loadState) => {
    setLoadStates((currentStates) => {
      if (loadState !== "unmounted") return { ...currentStates, [key]: loadState };
      const { [key]: previousState, ...otherStates } = currentStates;
      return previousState === "loaded" ? otherStates : currentStates;
    });
  }, []);
  const retryFailedTiles = useCallback(() => setLoadStates(removeFailures), []);

  return useMemo(() => {
    const { images, hasMissingTiles } = sources
      ? selectTileImages({ viewport, overscanDp, sources, loadStates })
      : { images: [], hasMissingTiles: false };
    const attribution = [...new Set(images.map(({ source }) => source.attribution))].join(" · ");
    return { images, hasMissingTiles, attribution, setLoadState, retryFailedTiles };
  }, [viewport, overscanDp, sources, loadStates, setLoadState, retryFailedTiles]);
}
