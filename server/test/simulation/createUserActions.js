const WAYPOINT_COUNT = 8;

/** The route's altitude identifies it. */
function createRoute(altM) {
  return Array.from({ length: WAYPOINT_COUNT }, (_, index) => ({
    index,
    lat: 51 + index / 1e4,
    lon: -1,
    altM,
    headingDeg: 0,
    gimbalPitchDeg: -90,
    takePhoto: true,
    lineIndex: 0,
  }));
}

/**
 * Returns what users do on a device, and the `history` of it that must survive syncing.
 * Every edit carries a unique marker: in the text of a project, and as the `marginM` of a plan.
 */
export function createUserActions(random) {
  const history = { projectTexts: new Set(), planMarkers: new Set(), flights: [] };
  let markerCount = 0;
  const createTextMarker = () => `<${++markerCount}>`;

  /** Picks by creation order, because ids are not seeded. */
  async function pickProject({ projects }) {
    return random.pick((await projects.list()).sort((left, right) => left.highestGroundM - right.highestGroundM));
  }

  async function pickMission(device) {
    const project = await pickProject(device);
    const missions = project ? await device.missions.listByProject(project.id) : [];
    return random.pick(missions.sort((left, right) => left.marginM - right.marginM));
  }

  async function savePlan({ missions }, mission, { hasNewRoute }) {
    const marginM = ++markerCount;
    const altitudeM = hasNewRoute ? marginM : mission.altitudeM;
    const savedMission = await missions.save({ ...mission, marginM, altitudeM }, createRoute(altitudeM));
    if (savedMission.id === mission.id) history.planMarkers.delete(mission.marginM);
    history.planMarkers.add(marginM);
  }

  async function flyMission(device, mission) {
    const { id: missionId, resumeWaypointIndex: startWaypoint } = mission;
    const endIndex = Math.min(WAYPOINT_COUNT, startWaypoint + random.pick([1, 2, 5]));
    await device.safetyProfiles.save({
      missionId,
      rthAltM: ++markerCount,
      lowBatteryPct: 30,
      maxDistanceM: 500,
      signalLossAction: "rth",
      obstacleHeightM: 0,
    });
    const { id: flightId } = await device.flights.start(
      { missionId, batteryIndex: 1, startWaypoint, gsdCm: 2 },
      { missionProgress: { state: "inProgress" } },
    );
    for (let waypointIndex = startWaypoint; waypointIndex < endIndex; waypointIndex++) {
      const index = waypointIndex - startWaypoint;
      const photo = {
        flightId,
        index,
        waypointIndex,
        lat: 51,
        lon: -1,
        altM: mission.altitudeM,
        takenAt: device.clock.now(),
      };
      await device.flights.confirmPhotos(
        [photo],
        { photosTaken: index + 1 },
        { missionProgress: { resumeWaypointIndex: waypointIndex + 1 } },
      );
      if (random.next() < 0.2) await device.sync({ lossRate: 0.3 });
    }
    const [state, endReason] = endIndex === WAYPOINT_COUNT ? ["completed", "completed"] : ["paused", "lowBattery"];
    await device.flights.update(flightId, { endedAt: device.clock.now(), endReason }, { missionProgress: { state } });
    history.flights.push({ flightId, altitudeM: mission.altitudeM, photoCount: endIndex - startWaypoint, endIndex });
  }

  const onProject = (action) => async (device) => {
    const project = await pickProject(device);
    if (project) await action(device, project);
  };
  const onMission = (action) => async (device) => {
    const mission = await pickMission(device);
    if (mission) await action(device, mission);
  };

  const actions = {
    async createProject({ projects }) {
      const name = createTextMarker();
      await projects.create({ name, jobType: "topographic", highestGroundM: markerCount });
      history.projectTexts.add(name);
    },
    renameProject: onProject(async ({ projects }, project) => {
      const name = createTextMarker();
      await projects.update(project.id, { name });
      history.projectTexts.delete(project.name);
      history.projectTexts.add(name);
    }),
    appendNote: onProject(async ({ projects }, project) => {
      const note = createTextMarker();
      await projects.update(project.id, { notes: `${project.notes} ${note}` });
      history.projectTexts.add(note);
    }),
    deleteProject: onProject(async ({ projects }, project) => {
      await projects.remove(project.id);
      if (random.next() < 0.5) await projects.restore(project.id);
    }),
    createMission: onProject((device, project) => {
      const capture = {
        mode: "grid",
        frontOverlapPct: 80,
        sideOverlapPct: 70,
        speedMs: 6,
        droneModelId: "phantom4Pro",
      };
      return savePlan(device, { projectId: project.id, name: "Survey", ...capture }, { hasNewRoute: true });
    }),
    editRoute: onMission((device, mission) => savePlan(device, mission, { hasNewRoute: true })),
    editDetails: onMission((device, mission) => savePlan(device, mission, { hasNewRoute: false })),
    deleteMission: onMission(({ missions }, mission) => missions.remove(mission.id)),
    flyMission: onMission(async (device, mission) => {
      if (["ready", "paused"].includes(mission.state)) await flyMission(device, mission);
    }),
  };

  return { actions, history };
}
