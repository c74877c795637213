import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useFormatter } from "../../state/useFormatter.js";
import { estimateLabelSize } from "./labelSize.js";

/** This length has as many digits as the edges of most sites: three in metres and four in feet. */
const SAMPLE_LENGTH_M = 900;

/** Returns `{ width, height }` in dp of a typical edge length label in the user's language and units. */
export function useEdgeLabelSize() {
  const { formatQuantity } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => estimateLabelSize({ text: formatQuantity("length", SAMPLE_LENGTH_M) }, fontScale),
    [formatQuantity, fontScale],
  );
}
