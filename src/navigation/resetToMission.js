/** Shows the screen `routeName` for `mission` directly above its project, whatever led to it. */
export function resetToMission(navigation, routeName, { id: missionId, projectId }, extraParams) {
  const routes = [
    { name: "Projects" },
    { name: "ProjectDetail", params: { projectId } },
    { name: routeName, params: { projectId, missionId, ...extraParams } },
  ];
  navigation.reset({ index: routes.length - 1, routes });
}
