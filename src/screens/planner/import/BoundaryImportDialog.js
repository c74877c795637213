import { useState } from "react";
import { AxisOrderDialog } from "./AxisOrderDialog.js";
import { BoundaryChoiceDialog } from "./BoundaryChoiceDialog.js";
import { SourceDialog } from "./SourceDialog.js";
import { useBoundaryImport } from "./useBoundaryImport.js";

/**
 * Imports a boundary from a file or pasted text and calls `onImport({ name, polygon })`; the caller then hides it.
 * With `sitePoint`, each reading of an ambiguous list shows its distance from the project's site.
 */
export function BoundaryImportDialog({ visible, sitePoint, onDismiss, onImport }) {
  const { state, importFile, importText, chooseReading, goBack, reset } = useBoundaryImport();
  const [text, setText] = useState("");

  function handleDismiss() {
    reset();
    onDismiss();
  }

  function handleChoose({ name, polygon }) {
    reset();
    setText("");
    onImport({ name, polygon });
  }

  if (!visible) return null;
  if (state.step === "axisOrder") {
    return <AxisOrderDialog readings={state.readings} sitePoint={sitePoint} onChoose={chooseReading} onBack={goBack} />;
  }
  if (state.step === "boundary") {
    return (
      <BoundaryChoiceDialog
        fileName={state.fileName}
        boundaries={state.boundaries}
        onChoose={handleChoose}
        onBack={goBack}
      />
    );
  }
  return (
    <SourceDialog
      text={text}
      error={state.error}
      fileName={state.fileName}
      busySource={state.busySource}
      onChangeText={setText}
      onPickFile={importFile}
      onSubmitText={() => importText(text)}
      onDismiss={handleDismiss}
    />
  );
}
