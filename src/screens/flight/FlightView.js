import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapScreen } from "../../components/MapScreen.js";
import { Text } from "../../components/Text.js";
import { useLayout } from "../../components/useLayout.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { useServices } from "../../state/ServicesContext.js";
import { FlightButtons } from "./FlightButtons.js";
import { FlightMap, useFlightFrame } from "./FlightMap.js";
import { FlightNotices } from "./FlightNotices.js";
import { selectCanAbort } from "./flightSelectors.js";
import { FlightStatusBar } from "./FlightStatusBar.js";
import { Instruments } from "./Instruments.js";
import { PictureInPicture } from "./PictureInPicture.js";
import { useCommandStatus } from "./useCommandStatus.js";
import { useFlightDialog } from "./useFlightDialog.js";

/** Fits the compact instruments, a command status and the flight buttons, in dp. */
const SHEET_HEIGHT = 440;
/** Leaves a small phone some map. */
const MAX_SHEET_FRACTION = 0.62;

/** The layout of the Flight screen. Only its children subscribe to telemetry, so it does not render at 10 Hz. */
export function FlightView({ question, onQuestionChange }) {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const { hasSidePanel, isShort, height } = useLayout();
  const safeArea = useSafeAreaInsets();
  const mapRef = useRef(null);
  const missionName = useFlightStore((state) => state.mission.name);
  const canAbort = useFlightStore((state) => state.isAirborne && selectCanAbort(state));
  const frame = useFlightFrame();
  const dialog = useFlightDialog(question, onQuestionChange);
  const commandStatus = useCommandStatus();
  const [isFollowing, setIsFollowing] = useState(false);
  const [isCameraMain, setIsCameraMain] = useState(false);

  function showWholeRoute() {
    setIsFollowing(false);
    mapRef.current.fitTo(frame);
  }

  const mapTools = [
    {
      icon: "navigate-outline",
      label: t("flight.follow"),
      isActive: isFollowing,
      onPress: () => setIsFollowing(!isFollowing),
    },
    { icon: "scan-outline", label: t("flight.fitRoute"), onPress: showWholeRoute },
  ];
  const title = (
    <Text variant="heading" role="heading" numberOfLines={1}>
      {missionName}
    </Text>
  );

  // On a phone in landscape the status would push the readings out of the panel, so it lies over the map or the scrim.
  // On the scrim it covers the notices, which are then hidden.
  const floatingStatus = isShort && commandStatus;

  return (
    <MapScreen
      topBar={<FlightStatusBar />}
      notice={
        <View pointerEvents="box-none" className="gap-2" style={{ opacity: dialog && floatingStatus ? 0 : 1 }}>
          <FlightNotices />
          {!dialog && floatingStatus}
        </View>
      }
      tools={isCameraMain ? [] : mapTools}
      map={
        isCameraMain ? (
          <CameraView />
        ) : (
          <FlightMap mapRef={mapRef} isFollowing={isFollowing} onUserMove={() => setIsFollowing(false)} />
        )
      }
      corner={
        <PictureInPicture isCamera={!isCameraMain} onPress={() => setIsCameraMain(!isCameraMain)}>
          {isCameraMain ? <FlightMap isThumbnail /> : <CameraView />}
        </PictureInPicture>
      }
      header={hasSidePanel && !isShort && title}
      footer={
        <>
          {!isShort && commandStatus}
          <FlightButtons onRequestLand={() => onQuestionChange("land")} />
        </>
      }
      overlay={
        dialog && (
          <>
            {floatingStatus}
            {dialog}
          </>
        )
      }
      sheetFraction={Math.min(MAX_SHEET_FRACTION, (SHEET_HEIGHT + safeArea.bottom) / height)}
    >
      <Instruments onAbort={canAbort ? () => onQuestionChange("abort") : undefined} />
    </MapScreen>
  );
}
