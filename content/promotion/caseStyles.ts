const SERIF_FONTS = `Charter, Georgia, 'Noto Serif', Palatino, serif`;
const SANS_SERIF_FONTS = `-apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif`;

/**
 * A business document on white paper, so it does not use the app's dark theme. It needs only
 * system fonts, and no backgrounds, which iOS omits when it prints.
 */
export const CASE_STYLES = `
@page {
  size: A4;
  margin: 20mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt ${SANS_SERIF_FONTS}; color: #5c6166; }
}
:root { --text: #16181a; --muted: #5c6166; --rule: #d5d8da; --accent: #2f4a1c; }
* { margin: 0; padding: 0; box-sizing: border-box; }
body { font: 10.5pt/1.45 ${SERIF_FONTS}; color: var(--text); overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
p { white-space: pre-line; }

.masthead { display: flex; justify-content: space-between; padding-bottom: 6pt; border-bottom: 1.5pt solid var(--text); }
.masthead, h2, th { font: 700 7.5pt/1.4 ${SANS_SERIF_FONTS}; letter-spacing: 0.09em; text-transform: uppercase; color: var(--muted); }
h1 { margin-top: 22pt; font-size: 24pt; font-weight: 400; line-height: 1.15; }
.candidate { margin-top: 5pt; font-size: 14pt; }
.facts { margin-top: 14pt; }
.fact { display: flex; align-items: baseline; padding: 1pt 0; }
.fact dt { flex: 0 0 84pt; }

section { margin-top: 22pt; }
h2 { padding-bottom: 5pt; margin-bottom: 7pt; border-bottom: 0.75pt solid var(--text); font-size: 8.5pt; color: var(--accent); }
h3 { margin-top: 13pt; font-size: 12pt; }
h2, h3 { break-after: avoid; }
.unbroken, .entry, tr { break-inside: avoid; }

.entry { display: flex; align-items: baseline; padding: 4pt 0; }
.number { flex: 0 0 24pt; }
.content { flex: 1; min-width: 0; }
.month { flex: 0 0 84pt; text-align: right; }
dt, .number, .month, .details, .note { font: 8.5pt/1.5 ${SANS_SERIF_FONTS}; color: var(--muted); }
.details { margin-top: 1pt; }
.details b { color: var(--text); }
.note { margin-top: 5pt; break-before: avoid; }
.reference { margin: 2pt 0 0 24pt; font-style: italic; }

table { width: 100%; border-collapse: collapse; }
th, td { width: 62pt; padding: 3.5pt 0; text-align: right; white-space: nowrap; }
th:first-child, td:first-child { width: auto; text-align: left; white-space: normal; }
td { border-top: 0.5pt solid var(--rule); font-variant-numeric: lining-nums tabular-nums; }
footer { margin-top: 20pt; border-top: 0.5pt solid var(--rule); break-before: avoid; }
`;
