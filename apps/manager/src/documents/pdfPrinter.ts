import { escapeMarkup, type Language } from '@tidystamp/domain';
import { lightPalette } from '@tidystamp/ui/brand';
import type { Documents, PageLayout, SharedFile } from '../device/documents';

/** DM Sans as base64 TrueType. The print web view cannot load the app's own font files. */
interface DocumentFonts {
  regular: string;
  bold: string;
}

export interface PrintableDocument {
  /** The file name without its extension, which is also the PDF's title. */
  baseName: string;
  language: Language;
  css: string;
  bodyHtml: string;
}

export type PrintPdf = (document: PrintableDocument) => Promise<SharedFile>;

const BASE_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${lightPalette.text};
  font-family: 'DM Sans', sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
svg { display: block; width: 100%; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }`;

function buildFontFaceRule(fontBase64: string, weight: number): string {
  return `@font-face { font-family: 'DM Sans'; font-weight: ${weight}; src: url(data:font/ttf;base64,${fontBase64}); }`;
}

function buildHtml(document: PrintableDocument, fonts: DocumentFonts): string {
  return `<!DOCTYPE html>
<html lang="${document.language}">
<head>
<meta charset="utf-8">
<title>${escapeMarkup(document.baseName)}</title>
<style>
${buildFontFaceRule(fonts.regular, 400)}
${buildFontFaceRule(fonts.bold, 700)}
${BASE_CSS}
${document.css}
</style>
</head>
<body>${document.bodyHtml}</body>
</html>`;
}

export function createPdfPrinter(
  renderPdf: Documents['renderPdf'],
  fonts: DocumentFonts,
  pageLayout: PageLayout,
): PrintPdf {
  return async (document) => ({
    fileName: `${document.baseName}.pdf`,
    mimeType: 'application/pdf',
    bytes: await renderPdf(buildHtml(document, fonts), pageLayout),
  });
}
