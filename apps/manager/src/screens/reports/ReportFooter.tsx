import { Button, Column, Notice, ProgressBar, Row, Text } from '@tidystamp/ui';
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit/array';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportSharing } from '../../hooks/documents/useReports';
import { useOnlineAction } from '../../hooks/useConnection';
import type { ReportProgress, ReportRequest } from '../../services/reportGeneration';

export function ReportFooter({ request }: { request: ReportRequest }): ReactNode {
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const { progress, failureMessage, shareReport, cancelReport } = useReportSharing(request);
  return (
    <>
      {failureMessage !== null && <Notice message={failureMessage} />}
      {progress && <ProgressRow progress={progress} onCancel={cancelReport} />}
      <Button
        label={progress ? t(`reports.progress.${progress.stage}`) : t('reports.create')}
        icon={Share2}
        isLoading={progress !== null}
        {...requireOnline(shareReport)}
      />
    </>
  );
}

/** "1:05" since mounting. It keeps changing during a print job, which reports no progress. */
function useElapsedTime(): string {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((previous) => previous + 1), millisecondsInSecond);
    return () => clearInterval(timer);
  }, []);
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${minutes}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}

interface ProgressRowProps {
  progress: ReportProgress;
  onCancel: () => void;
}

function ProgressRow({ progress, onCancel }: ProgressRowProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const elapsedTime = useElapsedTime();
  const { siteIndex, siteCount, fraction } = progress;
  const percent = Math.floor(fraction * 100);
  const status = compact([
    `${percent}%`,
    siteCount > 1 && t('reports.progress.site', { siteNumber: siteIndex + 1, siteCount }),
  ]).join(' · ');

  return (
    <Row gap="md">
      <Column grow gap="sm" testID="report-progress">
        <Row gap="sm" justify="space-between">
          <Text variant="label">{status}</Text>
          <Text variant="caption" style={{ flexShrink: 0 }}>
            {elapsedTime}
          </Text>
        </Row>
        <ProgressBar doneCount={percent} totalCount={100} label={status} />
      </Column>
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
    </Row>
  );
}
