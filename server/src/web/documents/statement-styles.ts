import { PALETTE } from '@shared/palette';
import { DOCUMENT_FONT_FAMILY, INTER_FONT_CSS } from './fonts';

const colors = PALETTE.light;

export const STATEMENT_CSS = `${INTER_FONT_CSS}
@page {
  size: Letter;
  margin: 0.7in;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    color: ${colors.muted};
    font: 8pt ${DOCUMENT_FONT_FAMILY};
  }
}
body {
  margin: 0;
  color: ${colors.foreground};
  font: 10pt/1.45 ${DOCUMENT_FONT_FAMILY};
  overflow-wrap: anywhere;
}
h1, p, dl, dd { margin: 0; }
h1 { font-size: 22pt; font-weight: 800; letter-spacing: -0.02em; }
header, .parties { display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 22pt; }
.brand { color: ${colors.primary}; font-size: 15pt; font-weight: 800; }
.muted, dt, th, footer { color: ${colors.muted}; }
.summary {
  display: flex;
  justify-content: space-between;
  margin-bottom: 22pt;
  padding: 14pt 16pt;
  border: 1px solid ${colors.border};
  border-radius: 12pt;
  background: ${colors.surface};
}
dd { font-size: 13pt; font-weight: 700; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th { font-size: 8.5pt; font-weight: 600; text-align: left; }
th, td { padding: 6pt 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
.date { width: 56pt; }
.right { text-align: right; }
.amount { padding-left: 16pt; font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
.credit { color: ${colors.success}; }
footer { display: grid; gap: 6pt; margin-top: 22pt; font-size: 8pt; break-inside: avoid; }
`;
