import { Children } from "react";
import { View } from "react-native";
import { joinClassNames } from "../../../components/joinClassNames.js";
import { useLayout } from "../../../components/useLayout.js";

/** Returns the number of columns of the panel: two in a tablet's bottom sheet, otherwise one. */
export function useColumnCount() {
  const { hasSidePanel, isNarrow } = useLayout();
  return hasSidePanel || isNarrow ? 1 : 2;
}

/** Lays out `children` in the panel's columns, row by row. A rotation keeps them mounted. */
export function PanelColumns({ className, children }) {
  const hasTwoColumns = useColumnCount() === 2;
  return (
    <View className={joinClassNames("flex-row flex-wrap justify-between", className)}>
      {Children.map(
        children,
        (child) => child && <View className={hasTwoColumns ? "w-[48%]" : "w-full"}>{child}</View>,
      )}
    </View>
  );
}
