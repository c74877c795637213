/**
 * Parses a typed number. Accepts a decimal comma, full-width digits and punctuation, and a Unicode minus.
 * Returns NaN for anything else, including "1,000", where the comma could be a decimal or a thousands separator.
 */
export function parseNumber(text) {
  const normalizedText = text.normalize("NFKC").trim().replace("−", "-").replace("。", ".");
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(normalizedText)) return NaN;
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(normalizedText) ? Number(normalizedText.replace(",", ".")) : NaN;
}
