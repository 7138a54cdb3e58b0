/** A page's size and margin, in points. */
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
  renderPdf: (html: string, pageLayout: PageLayout) => Promise<Uint8Array>;
  shareFile: (file: SharedFile) => Promise<void>;
}
