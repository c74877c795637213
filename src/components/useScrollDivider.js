import { useRef, useState } from "react";
import { colors } from "./theme.js";

/** The content's bottom padding. An overflow of this much hides nothing. */
const OVERFLOW_TOLERANCE_DP = 12;

/**
 * Returns the props of a ScrollView or FlatList above a pinned footer. They draw a divider while the content overflows,
 * so that a row which is cut there reads as scrolling under the footer.
 */
export function useScrollDivider() {
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateHeights(heights) {
    heightsRef.current = { ...heightsRef.current, ...heights };
    setHasOverflow(heightsRef.current.content - heightsRef.current.viewport > OVERFLOW_TOLERANCE_DP);
  }

  return {
    onLayout: (event) => updateHeights({ viewport: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width, height) => updateHeights({ content: height }),
    style: { borderBottomWidth: 1, borderBottomColor: hasOverflow ? colors.line : "transparent" },
  };
}
