import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reportError } from '@tidystamp/client';
import { getFailureReason, LIMITS, type LocalDateRange, type Site } from '@tidystamp/domain';
import { useFailureMessage } from '@tidystamp/ui';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadPdfPrinter } from '../../device/loadPdfPrinter';
import {
  generateReport,
  ReportLimitError,
  type ReportProgress,
  type ReportRequest,
} from '../../services/reportGeneration';
import { fetchChartBars, type ChartBar } from '../../services/reportPreview';
import { useAccount } from '../account/useAccount';
import { useSitesIncludingArchived } from '../resources/useRecords';
import { useDependencies } from '../useDependencies';

export function useReportPreview(sites: Site[], range: LocalDateRange): UseQueryResult<ChartBar[]> {
  const { scope } = useAccount();
  const coversScope = sites.length === useSitesIncludingArchived().data?.length;
  // A manager's whole scope takes one query a count, and a list of sites one for each 30.
  const siteIds = coversScope ? scope.siteIds : sites.map((site) => site.id);
  return useQuery({
    queryKey: ['reportPreview', siteIds, range],
    queryFn: () => fetchChartBars({ ...scope, siteIds }, range, new Date()),
    // The drawer keeps the screen mounted; subscribing again on focus refetches the counts.
    subscribed: useIsFocused(),
    meta: { persistence: 'none' },
  });
}

interface ReportSharing {
  /** Null unless a report is being generated. */
  progress: ReportProgress | null;
  /** Null again as soon as the request changes. */
  failureMessage: string | null;
  shareReport: () => Promise<void>;
  cancelReport: () => void;
}

/** Generates one report at a time and opens the share sheet. Unmounting cancels it. */
export function useReportSharing(request: ReportRequest): ReportSharing {
  const { t, i18n } = useTranslation('manager');
  const { app } = useAccount().scope;
  const { documents } = useDependencies().deviceAdapters;
  const getFailureMessage = useFailureMessage();
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; request: ReportRequest } | null>(null);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function resetJob(): void {
    activeController.current = null;
    setProgress(null);
  }

  /** A request or a print job in flight cannot be stopped, so its result is discarded. */
  function cancelReport(): void {
    activeController.current?.abort();
    resetJob();
  }

  async function shareReport(): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    setFailure(null);
    setProgress({ stage: 'counting', siteIndex: 0, siteCount: request.sites.length, fraction: 0 });
    try {
      const printPdf = await loadPdfPrinter(documents);
      const dependencies = { app, i18n, printPdf, signal, onProgress: setProgress };
      const file = await generateReport(request, dependencies);
      if (signal.aborted) return;
      setProgress(null);
      await documents.shareFile(file);
    } catch (error) {
      if (signal.aborted) return;
      setFailure({ error, request });
      const isExpected =
        error instanceof ReportLimitError || getFailureReason(error) !== 'unexpected_error';
      if (!isExpected) reportError(error);
    } finally {
      if (!signal.aborted) resetJob();
    }
  }

  function describeFailure(error: unknown): string {
    return error instanceof ReportLimitError
      ? t('reports.tooLarge', { siteName: error.siteName, limit: LIMITS.reportScans })
      : getFailureMessage(error);
  }

  const failureMessage =
    failure && isEqual(failure.request, request) ? describeFailure(failure.error) : null;
  return { progress, failureMessage, shareReport, cancelReport };
}
