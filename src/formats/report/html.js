import { escapeXml } from "../text.js";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** A template tag that escapes every value, except other `html` results. Arrays are joined; null and false vanish. */
export function html(strings, ...values) {
  return new Markup(strings.reduce((text, string, index) => text + renderValue(values[index - 1]) + string));
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === null || value === undefined || value === false ? "" : escapeXml(value);
}
