import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useScreenPadding } from "../../components/TabScreen.js";
import { MAX_FONT_SCALE } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { clampToLimits } from "../../planning/limits.js";

const MIN_CARD_WIDTH_DP = 290;
export const CARD_GAP_DP = 18;
const THUMBNAIL_HEIGHT_DP = 192;
/** Fits a whole card under a sync notice on a phone in landscape. */
const SHORT_THUMBNAIL_HEIGHT_DP = 128;
/** The part of a card below its thumbnail, at the default font size. */
const DETAILS_HEIGHT_DP = 106;
const FONT_SCALE_LIMITS = { min: 1, max: MAX_FONT_SCALE };

/**
 * Fits columns of project cards into the view that is given `handleLayout`. `cardWidth`, `cardHeight` and
 * `thumbnailHeight` are in dp, and `contentStyle` spaces the rows. `isMeasured` is false until the first layout.
 */
export function useGridLayout() {
  const { isShort } = useLayout();
  const { fontScale } = useWindowDimensions();
  const padding = useScreenPadding();
  const [width, setWidth] = useState(0);
  const rowWidth = width - 2 * padding + CARD_GAP_DP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_CARD_WIDTH_DP + CARD_GAP_DP)));
  const thumbnailHeight = isShort ? SHORT_THUMBNAIL_HEIGHT_DP : THUMBNAIL_HEIGHT_DP;
  return {
    isMeasured: width > 0,
    columnCount,
    cardWidth: Math.floor(rowWidth / columnCount - CARD_GAP_DP),
    cardHeight: thumbnailHeight + Math.ceil(DETAILS_HEIGHT_DP * clampToLimits(fontScale, FONT_SCALE_LIMITS)),
    thumbnailHeight,
    contentStyle: { gap: CARD_GAP_DP, paddingHorizontal: padding, paddingTop: 6, paddingBottom: padding },
    // A screen that is hidden under another one reports a width of 0.
    handleLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width),
  };
}
