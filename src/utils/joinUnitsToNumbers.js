const SPACE_BEFORE_UNIT = /(\d) (?=(?:[ck]?m|ft|mi|mph|ha|ac|s|min|h|[kMG]B|MP)\b|米|公里|公顷|英尺|秒|分钟|小时)/g;

/** Replaces the space between each number and its unit in `text` with a no-break space. */
export function joinUnitsToNumbers(text) {
  return text.replace(SPACE_BEFORE_UNIT, "$1\u00A0");
}
