const TAB_OPTIONS = { animation: "none" };
/** A swipe from the left edge pans the map instead of going back. */
const MAP_OPTIONS = { gestureEnabled: false };

/** The routes of a signed-in user. The first is the initial route. A screen's modules load when it first opens. */
export const ACCOUNT_SCREENS = [
  {
    name: "Projects",
    getComponent: () => require("../screens/projects/ProjectsScreen.js").ProjectsScreen,
    options: TAB_OPTIONS,
  },
  {
    name: "Analytics",
    getComponent: () => require("../screens/analytics/AnalyticsScreen.js").AnalyticsScreen,
    options: TAB_OPTIONS,
  },
  {
    name: "Settings",
    getComponent: () => require("../screens/settings/SettingsScreen.js").SettingsScreen,
    options: TAB_OPTIONS,
  },
  { name: "ProjectForm", getComponent: () => require("../screens/projectForm/ProjectFormScreen.js").ProjectFormScreen },
  {
    name: "ProjectDetail",
    getComponent: () => require("../screens/projectDetail/ProjectDetailScreen.js").ProjectDetailScreen,
    options: MAP_OPTIONS,
  },
  {
    name: "MissionPlanner",
    getComponent: () => require("../screens/planner/MissionPlannerScreen.js").MissionPlannerScreen,
    options: MAP_OPTIONS,
  },
  {
    name: "Preflight",
    getComponent: () => require("../screens/preflight/PreflightScreen.js").PreflightScreen,
    options: MAP_OPTIONS,
  },
  {
    name: "SafetyWizard",
    getComponent: () => require("../screens/safetyWizard/SafetyWizardScreen.js").SafetyWizardScreen,
    options: MAP_OPTIONS,
  },
  {
    name: "Flight",
    getComponent: () => require("../screens/flight/FlightScreen.js").FlightScreen,
    options: MAP_OPTIONS,
  },
  {
    name: "FlightSummary",
    getComponent: () => require("../screens/summary/FlightSummaryScreen.js").FlightSummaryScreen,
    options: MAP_OPTIONS,
  },
];
