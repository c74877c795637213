import { AnalyticsScreen } from "../screens/analytics/AnalyticsScreen.js";
import { FlightScreen } from "../screens/flight/FlightScreen.js";
import { MissionPlannerScreen } from "../screens/planner/MissionPlannerScreen.js";
import { PreflightScreen } from "../screens/preflight/PreflightScreen.js";
import { ProjectDetailScreen } from "../screens/projectDetail/ProjectDetailScreen.js";
import { ProjectFormScreen } from "../screens/projectForm/ProjectFormScreen.js";
import { ProjectsScreen } from "../screens/projects/ProjectsScreen.js";
import { SafetyWizardScreen } from "../screens/safetyWizard/SafetyWizardScreen.js";
import { SettingsScreen } from "../screens/settings/SettingsScreen.js";
import { FlightSummaryScreen } from "../screens/summary/FlightSummaryScreen.js";

const TAB_OPTIONS = { animation: "none" };
/** A swipe from the left edge pans the map instead of going back. */
const MAP_OPTIONS = { gestureEnabled: false };

/** The routes of a signed-in user. The first is the initial route. */
export const ACCOUNT_SCREENS = [
  { name: "Projects", component: ProjectsScreen, options: TAB_OPTIONS },
  { name: "Analytics", component: AnalyticsScreen, options: TAB_OPTIONS },
  { name: "Settings", component: SettingsScreen, options: TAB_OPTIONS },
  { name: "ProjectForm", component: ProjectFormScreen },
  { name: "ProjectDetail", component: ProjectDetailScreen, options: MAP_OPTIONS },
  { name: "MissionPlanner", component: MissionPlannerScreen, options: MAP_OPTIONS },
  { name: "Preflight", component: PreflightScreen, options: MAP_OPTIONS },
  { name: "SafetyWizard", component: SafetyWizardScreen, options: MAP_OPTIONS },
  { name: "Flight", component: FlightScreen, options: MAP_OPTIONS },
  { name: "FlightSummary", component: FlightSummaryScreen, options: MAP_OPTIONS },
];
