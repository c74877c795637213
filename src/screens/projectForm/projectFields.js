const MAX_NAME_LENGTH = 80;
export const MAX_SITE_LABEL_LENGTH = 300;
export const MAX_NOTES_LENGTH = 100_000;

export const JOB_TYPE_ICONS = {
  topographic: "map-outline",
  objectModel: "cube-outline",
  volume: "triangle-outline",
  constructionProgress: "construct-outline",
};

/** Returns the translated reason why `name` is not a valid project name, or null. */
export function getProjectNameError(name, t) {
  const { length } = name.trim();
  if (length === 0) return t("projects.form.nameRequired");
  return length > MAX_NAME_LENGTH ? t("projects.form.nameTooLong", { max: MAX_NAME_LENGTH }) : null;
}

/** Returns the site's position as a map frame: one point, or none when it is not set. */
export function getSitePoints({ siteLat, siteLon }) {
  return siteLat === null ? [] : [{ lat: siteLat, lon: siteLon }];
}
