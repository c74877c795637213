import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** Compared by value, because a pan that only moves the canvas must not make Android draw its bitmap again. */
const Drawing = memo(
  function Drawing({ width, height, paths }) {
    return (
      <Svg width={width} height={height}>
        {paths.map((pathProps, index) => (
          <Path
            key={index}
            fill="none"
            fillRule="evenodd"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...pathProps}
          />
        ))}
      </Svg>
    );
  },
  (previous, next) =>
    previous.width === next.width &&
    previous.height === next.height &&
    previous.paths.length === next.paths.length &&
    previous.paths.every((path, index) => Object.keys(path).every((key) => path[key] === next.paths[index][key])),
);

/** One SVG view at `canvas`, a rectangle in screen dp, that draws `paths`, each the props of a Path. */
export function SvgCanvas({ canvas: { left, top, width, height }, paths, testID }) {
  return (
    <View
      testID={testID}
      className="absolute left-0 top-0"
      style={{ transform: [{ translateX: left }, { translateY: top }] }}
    >
      <Drawing width={width} height={height} paths={paths} />
    </View>
  );
}
