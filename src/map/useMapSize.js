import { useState } from "react";

/** Returns a map's `{ width, height }` in dp, which is `initialSize` until it is measured, and its onLayout handler. */
export function useMapSize(initialSize) {
  const [size, setSize] = useState(initialSize);
  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden under another one reports a size of 0.
    const isVisible = layout.width > 0 && layout.height > 0;
    const isChanged = layout.width !== size?.width || layout.height !== size?.height;
    if (isVisible && isChanged) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
