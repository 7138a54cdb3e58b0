import { escapeMarkup, type Language } from '@tidystamp/domain';
import { lightPalette } from '@tidystamp/ui/brand';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const WORKBOOK_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;
export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Indexes into `cellXfs`. */
export const CELL_STYLES = { header: 1, date: 2, time: 3, text: 4 } as const;

/** Excel's built-in formats. `date` follows the reader's region; `text` never becomes a formula. */
const NUMBER_FORMAT_IDS = { date: 14, time: { en: 19, es: 21 }, text: 49 };
const COLUMN_WIDTHS = [13, 24, 32, 28, 12, 11];

/** Excel decodes `_x0041_` as "A" unless its first underscore is escaped the same way. */
const ESCAPE_SEQUENCE_START = /_(?=x[0-9A-Fa-f]{4}_)/g;

function buildRelationshipsXml(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

const CONTENT_TYPES_XML = `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
<Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
<Override PartName="/${SHARED_STRINGS_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
</Types>`;

function buildWorkbookXml(sheetName: string, rowCount: number): string {
  return `${XML_DECLARATION}<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="${sheetName}" sheetId="1" r:id="rId1"/></sheets>
<definedNames><definedName name="_xlnm._FilterDatabase" localSheetId="0" hidden="1">'${sheetName}'!$A$1:$F$${rowCount}</definedName></definedNames>
</workbook>`;
}

function convertToArgb(hexColor: string): string {
  return hexColor.replace('#', 'FF');
}

function buildStylesXml(language: Language): string {
  const { date, time, text } = NUMBER_FORMAT_IDS;
  const valueFormats = [date, time[language], text].map(
    (formatId) =>
      `<xf numFmtId="${formatId}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf>`,
  );
  return `${XML_DECLARATION}<styleSheet xmlns="${SHEET_NAMESPACE}">
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="${convertToArgb(lightPalette.primary)}"/><name val="Calibri"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="${convertToArgb(lightPalette.primaryTint)}"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
${valueFormats.join('')}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

/** The parts that depend on no cell, by path. `rowCount` includes the header row. */
export function buildPackageParts(
  sheetName: string,
  rowCount: number,
  language: Language,
): Record<string, string> {
  return {
    '[Content_Types].xml': CONTENT_TYPES_XML,
    '_rels/.rels': buildRelationshipsXml({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml': buildWorkbookXml(sheetName, rowCount),
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
    'xl/styles.xml': buildStylesXml(language),
  };
}

/** The XML around the rows. Excel rejects a worksheet whose elements are in another order. */
export function buildSheetEnvelope(rowCount: number): { prefix: string; suffix: string } {
  const columns = COLUMN_WIDTHS.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return {
    prefix: `${XML_DECLARATION}<worksheet xmlns="${SHEET_NAMESPACE}">
<dimension ref="A1:F${rowCount}"/>
<sheetViews><sheetView tabSelected="1" workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<sheetFormatPr defaultRowHeight="15"/>
<cols>${columns.join('')}</cols>
<sheetData>`,
    suffix: `</sheetData><autoFilter ref="A1:F${rowCount}"/></worksheet>`,
  };
}

export function buildSharedStringsXml(texts: string[]): string {
  const items = texts.map(
    (text) =>
      `<si><t xml:space="preserve">${escapeMarkup(text).replace(ESCAPE_SEQUENCE_START, '_x005F_')}</t></si>`,
  );
  return `${XML_DECLARATION}<sst xmlns="${SHEET_NAMESPACE}">${items.join('')}</sst>`;
}
