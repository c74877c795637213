import { useState } from "react";
import { useScreenPadding } from "../../components/TabScreen.js";
import { useLayout } from "../../components/useLayout.js";

const MIN_CARD_WIDTH_DP = 290;
export const CARD_GAP_DP = 18;
const THUMBNAIL_HEIGHT_DP = 192;
/** Fits a whole card under a sync notice on a phone in landscape. */
const SHORT_THUMBNAIL_HEIGHT_DP = 128;

/**
 * Fits columns of project cards into the view that is given `handleLayout`. `cardWidth` and `thumbnailHeight` are
 * in dp, and `contentStyle` spaces the rows. `isMeasured` is false until the first layout.
 */
export function useGridLayout() {
  const { isShort } = useLayout();
  const padding = useScreenPadding();
  const [width, setWidth] = useState(0);
  const rowWidth = width - 2 * padding + CARD_GAP_DP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_CARD_WIDTH_DP + CARD_GAP_DP)));
  return {
    isMeasured: width > 0,
    columnCount,
    cardWidth: Math.floor(rowWidth / columnCount - CARD_GAP_DP),
    thumbnailHeight: isShort ? SHORT_THUMBNAIL_HEIGHT_DP : THUMBNAIL_HEIGHT_DP,
    contentStyle: { gap: CARD_GAP_DP, paddingHorizontal: padding, paddingTop: 6, paddingBottom: padding },
    // A screen that is hidden under another one reports a width of 0.
    handleLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width),
  };
}
