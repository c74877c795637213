import { colors, tones } from "../../components/theme.js";

const toneRules = Object.entries(tones).map(
  ([name, { text, tint }]) => `.${name} { color: ${text}; background: ${tint}; }`,
);

/** The report's style sheet. It has no quotes, because the `html` tag would escape them. */
export const REPORT_STYLE = `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.ink}; font: 9.5pt/1.4 Inter, -apple-system, Roboto, Arial, PingFang SC, Noto Sans CJK SC, sans-serif; overflow-wrap: anywhere; }
h1, h2, p { margin: 0; }
h1 { font-size: 22pt; line-height: 1.15; font-weight: 800; letter-spacing: -0.02em; }
h2 { margin-bottom: 2mm; padding-bottom: 1.5mm; border-bottom: 1.2pt solid ${colors.ink}; font-size: 11.5pt; break-after: avoid; }
section { margin-bottom: 6mm; }
svg { display: block; }
.unbroken, tr, figure { break-inside: avoid; }
.details { break-before: page; }
.muted, th { color: ${colors.muted}; }
.note { margin-top: 2mm; font-size: 8pt; color: ${colors.muted}; }
.row { display: flex; align-items: center; gap: 3mm; }
.grow { flex: 1; min-width: 0; }
.page-header { margin-bottom: 7mm; padding-bottom: 3.5mm; border-bottom: 0.6pt solid ${colors.line}; }
.brand { font-size: 13pt; font-weight: 800; }
.project { margin-bottom: 1mm; color: ${colors.primaryText}; font-size: 11pt; font-weight: 700; }
.subtitle { margin-top: 1.5mm; }
.badge { display: inline-block; padding: 0.5mm 2.5mm; border-radius: 5mm; font-size: 8pt; font-weight: 700; white-space: nowrap; }
.page-header + .row .badge { padding: 1.5mm 4mm; font-size: 10pt; }
.metrics { display: flex; margin: 6mm 0 5mm; padding: 4mm 0; border-radius: 3mm; background: ${colors.canvas}; }
.metric { flex: 1 1 auto; padding: 0 4.5mm; font-size: 8.5pt; white-space: nowrap; }
.metric + .metric { border-left: 0.6pt solid ${colors.line}; }
.metric b { color: ${colors.ink}; font-size: 17pt; font-weight: 800; letter-spacing: -0.02em; }
figure { margin: 0 0 5mm; overflow: hidden; border: 0.6pt solid ${colors.line}; border-radius: 3mm; }
figcaption { display: flex; flex-wrap: wrap; gap: 1mm 4.5mm; padding: 3mm 4mm; border-top: 0.6pt solid ${colors.line}; font-size: 8pt; }
.swatch { display: inline-block; width: 2.8mm; height: 2.8mm; margin-right: 1.3mm; border-radius: 0.7mm; vertical-align: -0.4mm; }
.finding { margin-bottom: 2mm; padding: 3mm 4mm; border-radius: 3mm; break-inside: avoid; }
.finding b { display: block; }
.columns { display: flex; gap: 9mm; }
table { width: 100%; border-collapse: collapse; }
table + table { margin-top: 4mm; }
th, td { padding: 0.95mm 0; border-bottom: 0.5pt solid ${colors.line}; text-align: left; vertical-align: baseline; }
th { font-weight: 400; }
th + th, th + td, td + td { padding-left: 3mm; }
thead th { font-size: 8pt; font-weight: 600; }
.values td, .number { text-align: right; white-space: nowrap; }
.values td { font-weight: 600; }
.checklist { table-layout: fixed; }
.checklist th:first-child { width: 25%; }
${toneRules.join("\n")}
`;
