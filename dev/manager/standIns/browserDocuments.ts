import type { Documents } from '@tidystamp/manager/device/documents';
import { Asset } from 'expo-asset';
import { LOOPBACK_HOST, PORTS } from '../../environment';

const objectUrls: string[] = [];

/** Prints through the local print service, and shares a file by downloading it. */
export const browserDocuments: Documents = {
  async readAssetAsBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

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
    objectUrls.push(link.href);
  },

  deleteSharedFiles() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};
