import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { getLocales } from 'expo-localization';
import { getPageLayout } from '../documents/pageLayout';
import { createPdfPrinter, type PrintPdf } from '../documents/pdfPrinter';
import type { Documents } from './documents';

/** A printer with the app's fonts and the paper size of the phone's region. */
export async function loadPdfPrinter(documents: Documents): Promise<PrintPdf> {
  const [regular, bold] = await Promise.all([
    documents.readAssetAsBase64(DMSans_400Regular),
    documents.readAssetAsBase64(DMSans_700Bold),
  ]);
  const pageLayout = getPageLayout(getLocales()[0].regionCode);
  return createPdfPrinter(documents.renderPdf, { regular, bold }, pageLayout);
}
