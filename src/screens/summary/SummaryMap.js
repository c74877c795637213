import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useLayout } from "../../components/useLayout.js";
import {
  buildBoundaryLayer,
  buildCoverageLayer,
  buildFlownLayer,
  buildPolygonsLayer,
  buildRouteLayer,
  buildZonesLayer,
  getMissionPoints,
} from "../../map/layers.js";
import { MapLabel } from "../../map/overlay/MapLabel.js";
import { HomeMarker } from "../../map/overlay/markers.js";
import { PhotoPoints } from "../../map/overlay/PhotoPoints.js";
import { useSpacedIndexes } from "../../map/overlay/useSpacedIndexes.js";
import { SiteMap } from "../../map/SiteMap.js";
import { getCenter } from "../../planning/geodesy.js";
import { getExclusionRings } from "../../planning/polygons.js";
import { useFormatter } from "../../state/useFormatter.js";

/** Each outline is a native view on Google's map. Smaller gaps still show as dots. */
const MAX_OUTLINED_GAP_COUNT = 60;
const LABEL_SPACING_DP = 130;
const LABEL_OFFSET = { x: 0, y: -28 };

/** The map of a flown mission: coverage, photo positions, gaps, and the route that is still to fly. */
export const SummaryMap = memo(function SummaryMap({ mission, waypoints, photos, review, coverage }) {
  const { home, missedWaypoints, unflownWaypoints } = review;
  const largestGaps = useMemo(
    () => [...review.gaps].sort((left, right) => right.photoCount - left.photoCount).slice(0, MAX_OUTLINED_GAP_COUNT),
    [review],
  );
  const frame = useMemo(() => getMissionPoints(mission).concat(home ?? []), [mission, home]);
  const boundaryLayer = useMemo(() => buildBoundaryLayer(mission), [mission]);
  const zonesLayer = useMemo(() => buildZonesLayer(mission), [mission]);
  const coverageLayer = useMemo(() => buildCoverageLayer(coverage), [coverage]);
  const unflownLayer = useMemo(() => buildRouteLayer(unflownWaypoints, "remaining"), [unflownWaypoints]);
  const orbitLayer = useMemo(
    () => mission.mode === "orbit" && buildFlownLayer(waypoints, waypoints.length - unflownWaypoints.length - 1),
    [mission.mode, waypoints, unflownWaypoints],
  );
  const gapLayer = useMemo(
    () => buildPolygonsLayer("gaps", largestGaps.map(({ ring }) => ring).filter(Boolean), "gap"),
    [largestGaps],
  );

  return (
    <SiteMap frame={frame} layers={[boundaryLayer, coverageLayer, zonesLayer, orbitLayer, unflownLayer, gapLayer]}>
      <PhotoPoints points={photos} />
      <PhotoPoints points={missedWaypoints} tone="warning" />
      <HomeMarker point={home} />
      <ZoneLabels mission={mission} />
      <GapLabels gaps={largestGaps} />
      {mission.state === "paused" && unflownWaypoints.length > 0 && <ResumeLabel point={unflownWaypoints[0]} />}
    </SiteMap>
  );
});

/** On a phone's map the text would cover the site and the home point, so only the icon shows. */
function ResumeLabel({ point }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const label = t("summary.resumePoint");
  return <MapLabel point={point} icon="play" label={label} text={isPhone ? undefined : label} />;
}

/** Distinguishes an exclusion zone from uncovered ground, which is also red. */
function ZoneLabels({ mission }) {
  const { t } = useTranslation();
  const centers = useMemo(() => getExclusionRings(mission).map(getCenter), [mission]);
  return useSpacedIndexes(centers).map((index) => (
    <MapLabel key={index} point={centers[index]} tone="dark" icon="ban" label={t("report.key.zone")} />
  ));
}

function GapLabels({ gaps }) {
  const centers = useMemo(() => gaps.map(({ center }) => center), [gaps]);
  return useSpacedIndexes(centers, LABEL_SPACING_DP).map((index) => (
    <GapLabel key={centers[index].index} gap={gaps[index]} />
  ));
}

/** On a phone's map the text would cover the neighbouring gaps, so only an icon and the count show. */
function GapLabel({ gap }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isPhone } = useLayout();
  const label = t("summary.missingPhotos", { count: gap.photoCount });
  const content = isPhone ? { icon: "alert-circle", text: formatNumber(gap.photoCount), label } : { text: label };
  return <MapLabel point={gap.center} offset={LABEL_OFFSET} tone="warning" {...content} />;
}
