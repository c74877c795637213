import { FlatList } from "react-native";
import { useScrollDivider } from "../../components/useScrollDivider.js";

const CONTENT_STYLE = { flexGrow: 1, gap: 10, paddingHorizontal: 16, paddingBottom: 12 };

/** A FlatList with the spacing of a MapScreen's panel. */
export function PanelList(listProps) {
  const dividerProps = useScrollDivider();
  return (
    <FlatList
      className="flex-1"
      contentContainerStyle={CONTENT_STYLE}
      initialNumToRender={6}
      windowSize={5}
      {...dividerProps}
      {...listProps}
    />
  );
}
