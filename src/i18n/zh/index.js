import analytics from "./analytics.json";
import common from "./common.json";
import flight from "./flight.json";
import boundaryImport from "./import.json";
import map from "./map.json";
import missionExport from "./missionExport.json";
import planner from "./planner.json";
import preflight from "./preflight.json";
import projects from "./projects.json";
import report from "./report.json";
import safety from "./safety.json";
import settings from "./settings.json";
import signIn from "./signIn.json";
import summary from "./summary.json";
import sync from "./sync.json";

export const zh = {
  analytics,
  common,
  flight,
  import: boundaryImport,
  map,
  missionExport,
  planner,
  preflight,
  projects,
  report,
  safety,
  settings,
  signIn,
  summary,
  sync,
};
