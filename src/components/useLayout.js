import { useWindowDimensions } from "react-native";

const SIDE_PANEL_MIN_WIDTH = 900;
const NARROW_MAX_WIDTH = 600;
const SHORT_MAX_HEIGHT = 500;

/**
 * Returns the window size in dp and its layout class. `hasSidePanel`: a wide window, or a phone in landscape, which
 * has no room for a bottom sheet. `isNarrow`: a phone in portrait. `isShort`: a phone in landscape.
 * `isPhone`: either of the two.
 */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_MAX_HEIGHT && width > height;
  const isNarrow = width < NARROW_MAX_WIDTH;
  return {
    width,
    height,
    hasSidePanel: width >= SIDE_PANEL_MIN_WIDTH || isShort,
    isNarrow,
    isShort,
    isPhone: isNarrow || isShort,
  };
}
