import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { buildRoutePreviewLayer } from "../../map/buildRoutePreviewLayer.js";
import { buildAreasLayer, buildZonesLayer, getMissionPoints } from "../../map/layers.js";
import { MapLabel } from "../../map/overlay/MapLabel.js";
import { SiteMarker } from "../../map/overlay/markers.js";
import { useSpacedIndexes } from "../../map/overlay/useSpacedIndexes.js";
import { SiteMap } from "../../map/SiteMap.js";
import { getCenter } from "../../planning/geodesy.js";
import { getSitePoints } from "../projectForm/projectFields.js";

const LABEL_SPACING_DP = 150;
const MAX_LABEL_LENGTH = 24;

function shortenName(name) {
  const characters = Array.from(name);
  return characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…` : name;
}

/** Names each area. Of missions that share an area, the newest is named. */
function MissionLabels({ missions }) {
  const navigation = useNavigation();
  const centers = useMemo(() => missions.map((mission) => getCenter(getMissionPoints(mission))), [missions]);
  return useSpacedIndexes(centers, LABEL_SPACING_DP).map((index) => {
    const { id, projectId, name } = missions[index];
    return (
      <MapLabel
        key={id}
        point={centers[index]}
        text={shortenName(name)}
        tone="dark"
        onPress={() => navigation.navigate("MissionPlanner", { projectId, missionId: id })}
      />
    );
  });
}

/** Every mission area of the project with the newest mission's lines and exclusion zones, or the site's pin while there is none. */
export function ProjectMap({ project, missions }) {
  const drawnMissions = useMemo(() => missions.filter((mission) => getMissionPoints(mission).length > 0), [missions]);
  const missionPoints = useMemo(() => drawnMissions.flatMap(getMissionPoints), [drawnMissions]);
  const areasLayer = useMemo(() => buildAreasLayer(drawnMissions), [drawnMissions]);
  const routeLayer = useMemo(() => buildRoutePreviewLayer(drawnMissions[0]), [drawnMissions]);
  const zonesLayer = useMemo(() => (drawnMissions[0] ? buildZonesLayer(drawnMissions[0]) : null), [drawnMissions]);
  const sitePoints = getSitePoints(project);
  const hasAreas = drawnMissions.length > 0;
  return (
    <SiteMap frame={hasAreas ? missionPoints : sitePoints} layers={[areasLayer, zonesLayer, routeLayer]}>
      {hasAreas ? <MissionLabels missions={drawnMissions} /> : <SiteMarker point={sitePoints[0] ?? null} />}
    </SiteMap>
  );
}
