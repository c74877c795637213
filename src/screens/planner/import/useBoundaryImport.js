import { useState } from "react";
import { BoundaryImportError } from "../../../formats/boundary/BoundaryImportError.js";
import { assertFileSize } from "../../../formats/boundary/fileContent.js";
import { useServices } from "../../../state/ServicesContext.js";
import { waitForPaint } from "../../../utils/waitForPaint.js";

const AXIS_ORDERS = ["latLon", "lonLat"];
const SOURCE_STEP = { step: "source" };

/** An inline require keeps the XML, ZIP and projection libraries out of the app's launch. */
function loadParsers() {
  return require("../../../formats/parseBoundaryFile.js");
}

/** Returns the step that follows `parse(options)`: the boundaries, or both readings when the axis order is open. */
function readBoundaries(parse) {
  try {
    return { step: "boundary", boundaries: parse({}) };
  } catch (error) {
    if (error.code !== "ambiguousAxisOrder") throw error;
    const readings = AXIS_ORDERS.map((axisOrder) => ({ axisOrder, boundaries: parse({ axisOrder }) }));
    return { step: "axisOrder", readings };
  }
}

/**
 * The steps of an import. `state.step` is "source" (with `busySource` while reading, or `error` and `fileName` after a
 * failure), "axisOrder" (with `readings`) or "boundary" (with `boundaries`).
 */
export function useBoundaryImport() {
  const { files, crashReporter } = useServices();
  const [state, setState] = useState(SOURCE_STEP);

  function showError(error, source, fileName) {
    const isExpected = error instanceof BoundaryImportError;
    if (!isExpected) crashReporter.captureException(error);
    setState({
      step: "source",
      fileName,
      error: { source, code: isExpected ? error.code : "unreadable", params: error.params },
    });
  }

  async function readSource(source, fileName, createParser) {
    const busyState = { step: "source", busySource: source };
    setState(busyState);
    await waitForPaint();
    const nextState = readBoundaries(await createParser());
    // The dialog may have been dismissed meanwhile.
    setState((currentState) => (currentState === busyState ? { ...nextState, fileName } : currentState));
  }

  async function importFile() {
    let file = null;
    try {
      file = await files.pickFile();
      if (!file) return;
      assertFileSize(file.sizeBytes);
      await readSource("file", file.name, async () => {
        const fileBytes = await file.readBytes();
        return (options) => loadParsers().parseBoundaryFile(file.name, fileBytes, options);
      });
    } catch (error) {
      showError(error, "file", file?.name);
    }
  }

  async function importText(text) {
    try {
      await readSource("text", undefined, () => (options) => loadParsers().parseBoundaryText(text, options));
    } catch (error) {
      showError(error, "text");
    }
  }

  return {
    state,
    importFile,
    importText,
    chooseReading: ({ boundaries }) =>
      setState({ step: "boundary", fileName: state.fileName, boundaries, previousState: state }),
    goBack: () => setState(state.previousState ?? SOURCE_STEP),
    reset: () => setState(SOURCE_STEP),
  };
}
