export const MAX_LABEL_FONT_SCALE = 1.3;

const HEIGHT_DP = 26;
const PADDING_DP = 19;
const ICON_WIDTH_DP = 19;
const LATIN_CHARACTER_WIDTH_DP = 7.5;
const CHINESE_CHARACTER_WIDTH_DP = 13;

const getCharacterWidthDp = (character) =>
  /[\u4e00-\u9fff]/.test(character) ? CHINESE_CHARACTER_WIDTH_DP : LATIN_CHARACTER_WIDTH_DP;

/** Returns the approximate `{ width, height }` in dp of a MapLabel, so that it can be placed before it is drawn. */
export function estimateLabelSize({ text = "", icon }, fontScale) {
  const textWidthDp = [...text].reduce((sum, character) => sum + getCharacterWidthDp(character), 0);
  return {
    width: PADDING_DP + (icon ? ICON_WIDTH_DP : 0) + textWidthDp * Math.min(fontScale, MAX_LABEL_FONT_SCALE),
    height: HEIGHT_DP,
  };
}
