const PLACEHOLDER_PATTERN = /\{[^{}]*\}/g;
const KNOWN_PLACEHOLDERS = ["{z}", "{x}", "{y}", "{-y}"];

/**
 * Returns `{ urlTemplate }` for typed or pasted `text`, or `{ error: { code, params } }` with the code `invalidUrl`,
 * `insecureUrl`, `unknownPlaceholder` or `missingPlaceholder`. Placeholders may be in upper case or percent-encoded.
 */
export function parseUrlTemplate(text) {
  const urlTemplate = text
    .trim()
    .replace(/(?:\{|%7B)(z|x|-?y)(?:\}|%7D)/gi, (_, name) => `{${name.toLowerCase()}}`)
    .replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  // Release builds block cleartext HTTP on both platforms.
  if (urlTemplate.startsWith("http://")) return { error: { code: "insecureUrl", params: {} } };
  if (!/^https:\/\/[^\s/]+\/\S+$/.test(urlTemplate)) return { error: { code: "invalidUrl", params: {} } };

  const placeholders = urlTemplate.match(PLACEHOLDER_PATTERN) ?? [];
  const unknownPlaceholder = placeholders.find((placeholder) => !KNOWN_PLACEHOLDERS.includes(placeholder));
  if (unknownPlaceholder) return { error: { code: "unknownPlaceholder", params: { placeholder: unknownPlaceholder } } };

  const requiredPlaceholders = ["{z}", "{x}", placeholders.includes("{-y}") ? "{-y}" : "{y}"];
  const missingPlaceholder = requiredPlaceholders.find((placeholder) => !placeholders.includes(placeholder));
  if (missingPlaceholder) return { error: { code: "missingPlaceholder", params: { placeholder: missingPlaceholder } } };
  return { urlTemplate };
}
