import { lightTheme } from '@/shared/theme';

import type { Markup } from './markup';

const { colors } = lightTheme;

/** The print view cannot reach the app's fonts, so it uses the system's. */
export const DOCUMENT_STYLES: Markup = {
  source: `
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.textPrimary}; font: 8.5pt/1.35 -apple-system, Roboto, sans-serif; }
h1, p { margin: 0; }
a { color: ${colors.primaryText}; font-weight: 600; text-decoration: none; }

header { display: flex; align-items: flex-start; justify-content: space-between; margin-bottom: 12pt; }
h1 { font-size: 19pt; line-height: 1.2; letter-spacing: -0.3pt; }
.brand { display: flex; align-items: center; gap: 5pt; font-size: 11pt; font-weight: 700; }
.brand svg { width: 22pt; height: 22pt; }
.muted { color: ${colors.textTertiary}; font-weight: 400; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
col { width: 118pt; }
tbody, tr { break-inside: avoid; }
th, td { padding: 2.2pt 5pt; text-align: left; vertical-align: top; overflow-wrap: break-word; }
tr > :first-child { padding-left: 0; }
.pictures td { padding: 0 0 3pt 5pt; }
.picture { height: 62pt; overflow: hidden; border-radius: 6pt; }
.picture img { width: 100%; height: 100%; object-fit: cover; }
.name { font-size: 9.5pt; line-height: 1.25; }
thead tr:last-child td { padding-bottom: 6pt; border-bottom: 1pt solid ${colors.textPrimary}; }
.badge { display: inline-block; padding: 1pt 6pt; border-radius: 8pt; background: ${colors.surfaceVariant}; font-size: 7.5pt; }
.address { font-size: 7.5pt; }
.status { color: ${colors.warning}; }

.group th { padding-top: 9pt; font-size: 9.5pt; }
.row > * { border-top: 0.5pt solid ${colors.border}; }
.best { background: ${colors.successContainer}; color: ${colors.success}; font-weight: 700; }
td.best::after { content: ' ★'; line-height: 1; }
.sources > * { padding-top: 7pt; border-top: 1pt solid ${colors.textPrimary}; font-size: 7.5pt; }
`,
};
