import { PALETTE } from '@shared/palette';
import { DOCUMENT_FONT_FAMILY } from './fonts';

const colors = PALETTE.light;

// iOS ignores `@page` margins: the app passes the same 48 points to expo-print's `margins` option.
export const INVOICE_CSS = `
@page {
  size: Letter;
  margin: 48pt;
  color: ${colors.muted};
  font: 8pt ${DOCUMENT_FONT_FAMILY};
  @bottom-left { content: 'Made with Paidwick'; }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); }
}
@media screen { body { max-width: 516pt; margin: 0 auto; padding: 24pt; } }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  background: ${colors.background};
  color: ${colors.foreground};
  font: 10pt/1.45 ${DOCUMENT_FONT_FAMILY};
  /* Ligatures and alternates would turn typed text such as "->" or "2x3" into other glyphs. */
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  overflow-wrap: anywhere;
}
a { color: ${colors.primary}; font-weight: 600; text-decoration: none; }
h2, dt, thead th { color: ${colors.muted}; font-size: 9pt; font-weight: 500; }
.muted { color: ${colors.muted}; }
.typed { white-space: pre-wrap; unicode-bidi: plaintext; text-align: left; }
.name { font-size: 11pt; font-weight: 700; }

header { display: flex; align-items: flex-start; justify-content: space-between; gap: 24pt; }
header img { display: block; max-width: 160pt; max-height: 52pt; }
.monogram {
  width: 44pt;
  border-radius: 50%;
  background: ${colors.hero};
  color: ${colors['on-hero']};
  font-size: 15pt;
  font-weight: 700;
  line-height: 44pt;
  text-align: center;
}
.title { text-align: right; white-space: nowrap; }
h1 { font-size: 24pt; font-weight: 800; line-height: 1.1; letter-spacing: -0.02em; }

.parties { display: flex; gap: 24pt; margin-top: 28pt; }
.parties section { flex: 1; min-width: 0; }
.parties h2 { margin-bottom: 3pt; }

.overview {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 20pt;
  margin-top: 24pt;
  padding: 14pt 16pt;
  border: 1px solid ${colors.border};
  border-radius: 12pt;
  background: ${colors.surface};
  white-space: nowrap;
}
.overview dd { font-weight: 600; }
.overview .wrapped { white-space: normal; }
.overview .amount { text-align: right; }
.overview .amount dd { color: ${colors.hero}; font-size: 20pt; font-weight: 800; line-height: 1.2; }

.pay-link { margin-top: 8pt; font-size: 9pt; }

table { width: 100%; border-collapse: collapse; }
tr, .totals { break-inside: avoid; }
th, td { padding: 7pt 0 7pt 18pt; text-align: right; vertical-align: top; white-space: nowrap; }
th:first-child, td:first-child { width: 100%; padding-left: 0; text-align: left; white-space: pre-wrap; }
.lines { margin-top: 18pt; }
.lines th { border-bottom: 1px solid ${colors.foreground}; }
.lines td { border-bottom: 1px solid ${colors.border}; }
td + td, th + td { font-variant-numeric: tabular-nums; }

.totals { width: 48%; margin: 8pt 0 0 auto; }
.totals th, .totals td { padding-block: 4pt; font-weight: 400; }
.totals th { color: ${colors.muted}; }
.totals .strong > * { padding-top: 7pt; color: inherit; font-size: 12pt; font-weight: 700; }

.notes { margin-top: 22pt; }
.notes h2 { margin-bottom: 3pt; break-after: avoid; }
`;
