import type { Documents } from '@tidystamp/manager/device/documents';
import { LOOPBACK_HOST, PORTS } from '../../environment';

/** Prints through the local print service, and shares a file by downloading it. */
export const browserDocuments: Documents = {
  async renderPdf(html, pageLayout) {
    const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.printService}`, {
      method: 'POST',
      body: JSON.stringify({ html, pageLayout }),
    });
    if (!response.ok) throw new Error(`Print service failed: ${await response.text()}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
