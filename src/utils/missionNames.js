export const MAX_MISSION_NAME_LENGTH = 200;

/** Appends `suffix` to `name`, shortening the name if the result would be too long. */
export function appendNameSuffix(name, suffix) {
  return name.slice(0, MAX_MISSION_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, "") + suffix;
}

/** Returns the name of a repeat of the mission `name`: "Roof (2)", then "Roof (3)", skipping `usedNames`. */
export function getRepeatName(name, usedNames) {
  const baseName = name.replace(/ \(\d{1,3}\)$/, "");
  for (let repeatNumber = 2; ; repeatNumber++) {
    const repeatName = appendNameSuffix(baseName, ` (${repeatNumber})`);
    if (!usedNames.includes(repeatName)) return repeatName;
  }
}
