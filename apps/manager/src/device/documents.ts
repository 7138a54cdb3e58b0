/** A page's size and margin, in whole points, since Android takes integers. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Documents {
  /** `assetModule` is the value of an imported asset, such as a font. */
  readAssetAsBase64: (assetModule: number) => Promise<string>;
  renderPdf: (html: string, pageLayout: PageLayout) => Promise<Uint8Array>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes every copy that `renderPdf` and `shareFile` left on the device. */
  deleteSharedFiles: () => void;
}

/** Chromium, which prints on Android, takes its margins only from an `@page` rule. */
export function addPageMarginRule(html: string, { margin }: PageLayout): string {
  return html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`);
}
