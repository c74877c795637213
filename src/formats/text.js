const XML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };
const CHARACTERS_FORBIDDEN_IN_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;
/** Includes square brackets, which expo-file-system leaves unencoded and Android then rejects in a file URI. */
const CHARACTERS_FORBIDDEN_IN_FILE_NAMES = /[\u0000-\u001f\\/:*?"<>|#%[\]]+/g;

/** Keeps a name of 4-byte characters, with its suffix, under the 255-byte limit of mobile file systems. */
const MAX_TITLE_CHARACTERS = 50;

/** Escapes `text` for XML or HTML content and attribute values, and drops the control characters that XML forbids. */
export function escapeXml(text) {
  return String(text)
    .replace(CHARACTERS_FORBIDDEN_IN_XML, "")
    .replace(/[&<>"']/g, (character) => XML_ENTITIES[character]);
}

/** Returns at most MAX_TITLE_CHARACTERS of `title`, without a partial Latin word at the end. */
function truncateTitle(title) {
  const prefix = Array.from(title).slice(0, MAX_TITLE_CHARACTERS).join("");
  const isWordSplit = /\w/.test(title.charAt(prefix.length));
  return isWordSplit ? prefix.replace(/\s\w+$/, "") : prefix;
}

/** Returns a file name that is valid on Android, iOS and Windows. `suffix` includes the extension. */
export function buildFileName(title, suffix) {
  const safeTitle = title.replace(CHARACTERS_FORBIDDEN_IN_FILE_NAMES, "_").replace(/^[.\s]+/, "");
  const baseName = truncateTitle(safeTitle).trim();
  return `${baseName || "Swathline"}${suffix}`;
}
