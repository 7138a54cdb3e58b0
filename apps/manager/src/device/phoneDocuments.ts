import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './documents';

export const phoneDocuments: Documents = {
  async renderPdf(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const pdfFile = new File(uri);
    const bytes = await pdfFile.bytes();
    pdfFile.delete();
    return bytes;
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
