import { renderHook } from "@testing-library/react-native";
import { useGridScrollPosition } from "./useGridScrollPosition.js";

const ROW_HEIGHT_DP = 300;

test("card 12 stays at the top when three columns become two", async () => {
  const scrollToOffset = jest.fn();
  const { result, rerender } = await renderHook((columnCount) => useGridScrollPosition(columnCount, ROW_HEIGHT_DP), {
    initialProps: 3,
  });
  result.current.ref.current = { scrollToOffset };
  result.current.onScroll({ nativeEvent: { contentOffset: { y: 4 * ROW_HEIGHT_DP } } });
  await rerender(2);
  result.current.onLayout();
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 6 * ROW_HEIGHT_DP, animated: false });
});
