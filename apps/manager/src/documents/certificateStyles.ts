import { lightPalette as palette } from '@tidystamp/ui/brand';

/** Escapes every character, so that `text` can end neither the string nor the style element. */
function buildCssString(text: string): string {
  const printableText = text.replace(/[^ -~\u00A0-\uFFFF]/g, '');
  const escapes = [...printableText].map(
    (character) => `\\${character.codePointAt(0)?.toString(16)}`,
  );
  return `"${escapes.join('')}"`;
}

/** `footerText` and the page number go in page margin boxes, which WebKit does not print. */
export function buildCertificateCss(footerText: string): string {
  const footerStyle = `color: ${palette.textSecondary}; font: 8pt 'DM Sans', sans-serif;`;
  return `
@page {
  @bottom-left { content: ${buildCssString(footerText)}; ${footerStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${footerStyle} }
}
body { font-size: 10pt; line-height: 1.3; }
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 12pt; border-bottom: 2pt solid ${palette.primary}; }
header svg { flex: none; width: 38pt; height: 38pt; margin-left: 16pt; }
.organization { color: ${palette.primary}; font-size: 12pt; font-weight: 700; }
h1 { font-size: 25pt; line-height: 1.15; }
h1 span { color: ${palette.textSecondary}; font-size: 12pt; font-weight: 400; white-space: nowrap; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid; }
.caption { color: ${palette.textSecondary}; font-size: 9pt; }
.note { margin: 6pt 0; color: ${palette.textSecondary}; font-size: 8.5pt; break-inside: avoid; }
h2 + .note { break-after: avoid; }

.details { display: flex; justify-content: space-between; gap: 16pt; margin-top: 15pt; padding: 11pt; border-radius: 8pt; background: ${palette.background}; }
.details > div { flex: none; }
.details > div:first-child { flex: 0 1 auto; min-width: 100pt; }
.totals { display: flex; margin-top: 12pt; }
.totals > div { flex: 2; }
.totals > div:first-child { flex: 3.2; }
.totals b { font-size: 25pt; line-height: 1.2; }
.done { color: ${palette.done}; }
.missed { color: ${palette.missed}; }

table + table { margin-top: 10pt; }
thead { break-inside: avoid; break-after: avoid; }
tr, td { break-inside: avoid; }
th, td { padding: 4pt 0 4pt 7pt; text-align: left; vertical-align: top; }
th { background: ${palette.primaryTint}; color: ${palette.primary}; overflow-wrap: normal; }
td { border-bottom: 0.75pt solid ${palette.divider}; }
.date { margin-right: 4pt; color: ${palette.textSecondary}; }
.window { white-space: nowrap; }
.empty { padding: 24pt; border-radius: 8pt; background: ${palette.background}; font-size: 12pt; text-align: center; break-inside: avoid; }`;
}
