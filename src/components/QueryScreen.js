import { FallbackScreen } from "./FallbackScreen.js";
import { QueryState } from "./QueryState.js";
import { ScreenBackground } from "./ScreenBackground.js";

/** A QueryState for a whole screen: its loading, error and not-found states get the screen background. */
export function QueryScreen({ queries, children }) {
  const state = <QueryState queries={queries}>{children}</QueryState>;
  const hasData = queries.every((query) => query.data !== undefined && query.data !== null);
  if (hasData) return state;
  const Background = queries.some((query) => query.isError) ? FallbackScreen : ScreenBackground;
  return <Background>{state}</Background>;
}
