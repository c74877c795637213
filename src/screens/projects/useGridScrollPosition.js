import { useRef } from "react";

/**
 * Returns props for a FlatList that keep the same cards in view when `columnCount` or `rowHeight` changes.
 * `rowHeight` is in dp and includes the gap between rows.
 */
export function useGridScrollPosition(columnCount, rowHeight) {
  const listRef = useRef(null);
  const scrolledCardCountRef = useRef(0);
  const heightPerCard = rowHeight / columnCount;
  return {
    ref: listRef,
    onScroll: ({ nativeEvent }) => {
      scrolledCardCountRef.current = nativeEvent.contentOffset.y / heightPerCard;
    },
    onLayout: () =>
      listRef.current?.scrollToOffset({ offset: scrolledCardCountRef.current * heightPerCard, animated: false }),
  };
}
