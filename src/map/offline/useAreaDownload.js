import { useEffect, useRef, useState } from "react";
import { useServices } from "../../state/ServicesContext.js";
import { useStableCallback } from "../../state/useStableCallback.js";
import { TileDownloadError } from "./TileDownloadError.js";
import { useOfflineAreaStore } from "./useOfflineAreas.js";

const IDLE_STATE = { status: "idle", area: null };

/**
 * Runs the download of one area. Returns `{ status, area, errorCode, start(area), pause(), cancel(), reset() }`.
 * `status` is idle, downloading, paused, failed or complete. `pause` and unmounting keep the stored tiles, and
 * `cancel` removes them. A download that lost its connection continues when the connection returns.
 */
export function useAreaDownload() {
  const store = useOfflineAreaStore();
  const { connectivity } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const runRef = useRef(null);

  async function runDownload(area, signal) {
    const onProgress = (currentArea) => setState({ status: "downloading", area: currentArea });
    onProgress(area);
    try {
      const savedArea = await store.downloadArea(area, { signal, onProgress });
      setState({ status: savedArea.isComplete ? "complete" : "paused", area: savedArea });
    } catch (error) {
      // Any other error comes from the database or the file system.
      const errorCode = error instanceof TileDownloadError ? error.code : "storage";
      setState((current) => ({ status: "failed", area: current.area, errorCode }));
    }
  }

  function start(area) {
    const controller = new AbortController();
    runRef.current = { controller, completion: runDownload(area, controller.signal) };
  }

  const pause = useStableCallback(() => runRef.current?.controller.abort());
  useEffect(() => pause, [pause]);

  async function cancel() {
    pause();
    await runRef.current.completion;
    await store.removeArea(state.area.id);
  }

  const handleConnectivityChange = useStableCallback((isOnline) => {
    if (isOnline && state.errorCode === "unreachable") start(state.area);
  });
  useEffect(() => connectivity.subscribe(handleConnectivityChange), [connectivity, handleConnectivityChange]);

  return { ...state, start, pause, cancel, reset: () => setState(IDLE_STATE) };
}
