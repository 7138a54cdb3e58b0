import { buildTagUri, escapeMarkup, type Language, type Zone } from '@tidystamp/domain';
import { buildLogoSvg, lightPalette } from '@tidystamp/ui/brand';
import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { toString as renderQrCode } from 'qrcode';
import { labelTexts } from '../i18n/labelTexts';
import { buildBaseName } from './fileNames';
import type { PrintableDocument } from './pdfPrinter';

export const LABELS_PER_PAGE = 6;
const LABELS_PER_ROW = 3;
const QUIET_ZONE_MODULES = 4;
const MAX_SHORT_NAME_LENGTH = 16;
const MAX_MEDIUM_NAME_LENGTH = 40;

type LabelZone = Pick<Zone, 'name' | 'tagToken'>;

interface LabelContent {
  organizationName: string;
  siteName: string;
  zones: LabelZone[];
  /** Of the file name. A label itself is in both languages. */
  language: Language;
}

// A label is sized in em, so its container's font size scales it. Two rows leave a tenth of a
// Letter page free, because WebKit prints a CSS point larger than Chromium does.
const LABEL_CSS = `
.label { padding: 1.2em 1em; line-height: 1.2; text-align: center; }
.label h1.short { font-size: 2em; }
.label h1.medium { font-size: 1.5em; }
.label h1.long { font-size: 1.15em; }
.site { margin-top: 0.4em; }
.site.long { font-size: 0.85em; }
.code { width: 16em; height: 16em; margin: 0.5em auto; }
.prompt { line-height: 1.6; }
.brand { display: flex; align-items: center; justify-content: center; margin-top: 1.6em; font-size: 0.7em; text-align: left; }
.brand svg { flex: none; width: 2em; height: 2em; margin-right: 0.7em; }

.single { width: 320pt; margin: 0 auto; padding: 0.8em 0; border: 1px dashed ${lightPalette.outline}; border-radius: 12pt; font-size: 15pt; }
.sheet { padding: 1px; font-size: 9pt; }
.sheet + .sheet { break-before: page; }
.sheet .cell { height: 320pt; border: 1px dashed ${lightPalette.outline}; }
.sheet .label { padding: 0.5em 0.8em; }`;

function getLengthClass(name: string): string {
  if (name.length <= MAX_SHORT_NAME_LENGTH) return 'short';
  return name.length <= MAX_MEDIUM_NAME_LENGTH ? 'medium' : 'long';
}

async function buildLabelHtml(zone: LabelZone, content: LabelContent): Promise<string> {
  const qrCodeSvg = await renderQrCode(buildTagUri(zone.tagToken), {
    type: 'svg',
    margin: QUIET_ZONE_MODULES,
  });
  return `<div class="label">
<h1 class="${getLengthClass(zone.name)}">${escapeMarkup(zone.name)}</h1>
<p class="site ${getLengthClass(content.siteName)}">${escapeMarkup(content.siteName)}</p>
<div class="code">${qrCodeSvg}</div>
<p class="prompt" lang="en"><b>${labelTexts.en.scanPrompt}</b></p>
<p class="prompt" lang="es">${labelTexts.es.scanPrompt}</p>
<div class="brand">${buildLogoSvg()}<span>Tidystamp Crew · ${escapeMarkup(content.organizationName)}</span></div>
</div>`;
}

async function buildSheetHtml(zones: LabelZone[], content: LabelContent): Promise<string> {
  const labels = await Promise.all(zones.map((zone) => buildLabelHtml(zone, content)));
  const rows = chunk(labels, LABELS_PER_ROW).map((rowLabels) => {
    const cells = rowLabels.map((label) => `<td class="cell">${label}</td>`);
    return `<tr>${cells.join('')}${'<td></td>'.repeat(LABELS_PER_ROW - cells.length)}</tr>`;
  });
  return `<div class="sheet"><table>${rows.join('')}</table></div>`;
}

/** One large label for a single zone; otherwise sheets of six with cut lines. */
export async function buildLabelDocument(content: LabelContent): Promise<PrintableDocument> {
  const { siteName, zones, language } = content;
  const texts = labelTexts[language];
  const [firstZone] = zones;
  if (firstZone && zones.length === 1) {
    return {
      baseName: buildBaseName(texts.singleFileName, firstZone.name, siteName),
      language,
      css: LABEL_CSS,
      bodyHtml: `<div class="single">${await buildLabelHtml(firstZone, content)}</div>`,
    };
  }

  const sheets: string[] = [];
  for (const sheetZones of chunk(zones, LABELS_PER_PAGE)) {
    sheets.push(await buildSheetHtml(sheetZones, content));
    // Encoding hundreds of QR codes in one task would block the screen.
    await delay(0);
  }
  return {
    baseName: buildBaseName(texts.sheetFileName, siteName),
    language,
    css: LABEL_CSS,
    bodyHtml: sheets.join(''),
  };
}
