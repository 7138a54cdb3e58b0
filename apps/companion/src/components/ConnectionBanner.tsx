import { useHasConnection } from '@tidystamp/client';
import { Notice } from '@tidystamp/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemCount, useUploadState } from '../hooks/useUploads';

interface ConnectionBannerProps {
  /** True when the screen's own request failed. */
  hasRequestFailed?: boolean;
  /** Shown when nothing is waiting to be sent. */
  idleMessage?: string;
}

/** Says what will happen to waiting items. Renders nothing while requests succeed. */
export function ConnectionBanner({
  hasRequestFailed = false,
  idleMessage,
}: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation('companion');
  const hasConnection = useHasConnection();
  const isRetrying = useUploadState((state) => state.isRetrying);
  const scanCount = useItemCount('waiting', 'scan');
  const issueCount = useItemCount('waiting', 'issue');
  if (hasConnection && !isRetrying && !hasRequestFailed) return null;

  const sentences = [
    t(hasConnection ? 'uploads.unreachable' : 'uploads.offline'),
    scanCount > 0 && t('uploads.waitingScans', { count: scanCount }),
    issueCount > 0 && t('uploads.waitingReports', { count: issueCount }),
    scanCount + issueCount === 0 && (idleMessage ?? t('uploads.keepScanning')),
  ];
  const message = sentences.filter(Boolean).join(' ');
  return <Notice variant="banner" tone="due" icon={CloudOff} message={message} />;
}
