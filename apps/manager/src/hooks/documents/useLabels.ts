import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Site, Zone } from '@tidystamp/domain';
import { useLanguage } from '@tidystamp/ui';
import { loadPdfPrinter } from '../../device/loadPdfPrinter';
import { buildLabelDocument } from '../../documents/labels';
import { useOrganization } from '../resources/useRecords';
import { useSetSetupFlag } from '../resources/useSetupFlags';
import { useDependencies } from '../useDependencies';

interface LabelRequest {
  site: Site;
  zones: Zone[];
}

/** Renders the labels of `zones` to a PDF and opens the share sheet. It needs no connection. */
export function useShareLabels(): UseMutationResult<void, Error, LabelRequest> {
  const { documents } = useDependencies().deviceAdapters;
  const language = useLanguage();
  const organizationName = useOrganization().data?.name ?? '';
  const setSetupFlag = useSetSetupFlag();
  return useMutation({
    mutationFn: async ({ site, zones }) => {
      const printPdf = await loadPdfPrinter(documents);
      const content = { organizationName, siteName: site.name, zones, language };
      await documents.shareFile(await printPdf(await buildLabelDocument(content)));
    },
    onSuccess: (_, { site }) => setSetupFlag(site.id, 'hasSharedLabels'),
  });
}
