import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { getFootprintSize } from "../../src/planning/camera.js";
import { getDestination, toRadians } from "../../src/planning/geodesy.js";
import IMAGERY from "../tiles/imagery.jpg";
import { getImageryMetersPerPixel, getImageryPixel, IMAGERY_SIZE_PX } from "../tiles/imagery.js";
import { getDroneModel } from "./simulatorState.js";

/** From any lower the imagery would be a blur of a few pixels. */
const MIN_CAMERA_ALTITUDE_M = 40;
const MIN_DEPRESSION_DEG = 30;

/** Returns the ground point at the centre of the picture, and the ground width of the picture there. */
function getCameraTarget(drone) {
  const altM = Math.max(MIN_CAMERA_ALTITUDE_M, drone.altM);
  const depression = toRadians(Math.max(MIN_DEPRESSION_DEG, -drone.gimbalPitchDeg));
  return {
    point: getDestination(drone.position, drone.headingDeg, altM / Math.tan(depression)),
    widthM: getFootprintSize(getDroneModel(drone), altM / Math.sin(depression)).widthM,
  };
}

/** Returns the offsets, along one axis, of the repetitions of the image that lie within `radiusPx` of `centerPx`. */
function listRepeatOffsets(centerPx, radiusPx) {
  const isVisible = (offsetPx) => offsetPx < centerPx + radiusPx && offsetPx + IMAGERY_SIZE_PX > centerPx - radiusPx;
  return [-IMAGERY_SIZE_PX, 0, IMAGERY_SIZE_PX].filter(isVisible);
}

/** Fills its parent with the part of the preview imagery that the simulated camera points at, heading up. */
export function SimulatedCameraView({ simulator }) {
  const drone = useStore(simulator.store);
  const [sizeDp, setSizeDp] = useState(0);
  const { point, widthM } = getCameraTarget(drone);
  const center = getImageryPixel(point);
  const widthPx = widthM / getImageryMetersPerPixel(point.lat);
  const transform = [
    { rotate: `${-drone.headingDeg}deg` },
    { scale: sizeDp / widthPx },
    { translateX: -center.x },
    { translateY: -center.y },
  ];

  return (
    <View
      testID="camera-view"
      className="absolute inset-0 items-center justify-center overflow-hidden bg-ink"
      onLayout={({ nativeEvent: { layout } }) => setSizeDp(Math.max(layout.width, layout.height))}
    >
      <View style={{ width: 1, height: 1, transform }}>
        {listRepeatOffsets(center.x, widthPx).flatMap((left) =>
          listRepeatOffsets(center.y, widthPx).map((top) => (
            <Image
              key={`${left},${top}`}
              source={IMAGERY}
              accessibilityLabel=""
              style={{ position: "absolute", left, top, width: IMAGERY_SIZE_PX, height: IMAGERY_SIZE_PX }}
            />
          )),
        )}
      </View>
    </View>
  );
}
