const SECTION_SEPARATOR = "\n\n———\n\n";
const SITE_FIELDS = ["siteLabel", "siteLat", "siteLon"];

const differsIn = (left, right, fields) => fields.some((field) => (left[field] ?? "") !== (right[field] ?? ""));
const pickFields = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));
const joinSections = (sections) => sections.filter(Boolean).join(SECTION_SEPARATOR);

function formatSite({ siteLabel, siteLat, siteLon }) {
  const coordinates = typeof siteLat === "number" ? `(${siteLat}, ${siteLon})` : "";
  return `${siteLabel ?? ""} ${coordinates}`.trim();
}

/** Replaces the sections that the device started from with its new text, and keeps the sections that others added. */
function mergeNotes(current, base, incoming) {
  if (incoming === base || incoming === current) return { notes: current, hasConflict: false };
  const knownSections = [base, incoming].flatMap((notes) => notes.split(SECTION_SEPARATOR));
  const otherSections = current
    .split(SECTION_SEPARATOR)
    .filter((section) => section && !knownSections.includes(section));
  return { notes: joinSections([incoming, ...otherSections]), hasConflict: otherSections.length > 0 };
}

/**
 * Applies the fields that differ between `base` and `incoming` to `current`.
 * A name or site that this replaces without its device having seen it is appended to the notes.
 */
export function mergeProject({ current, base, incoming, labels }) {
  const changedFields = Object.keys(incoming).filter((field) => differsIn(incoming, base, [field]));
  const isChangedOnBoth = (fields) =>
    differsIn(incoming, base, fields) && differsIn(current, base, fields) && differsIn(current, incoming, fields);

  const replacedTexts = [];
  if (isChangedOnBoth(["name"])) replacedTexts.push(labels.otherName + current.name);
  if (isChangedOnBoth(SITE_FIELDS) && formatSite(current)) replacedTexts.push(labels.otherSite + formatSite(current));
  const { notes, hasConflict } = mergeNotes(current.notes ?? "", base.notes ?? "", incoming.notes ?? "");

  return {
    data: {
      ...current,
      ...pickFields(incoming, changedFields),
      ...pickFields(differsIn(incoming, base, SITE_FIELDS) ? incoming : current, SITE_FIELDS),
      notes: replacedTexts.length > 0 ? joinSections([notes, ...replacedTexts]) : notes,
    },
    hasConflict: hasConflict || replacedTexts.length > 0,
  };
}
