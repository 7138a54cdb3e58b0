import { StatusBadge } from '@tidystamp/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadStatus } from '../services/uploads/uploadItems';

const APPEARANCES = {
  waiting: { icon: CloudUpload, tone: 'neutral' },
  sent: { icon: CloudCheck, tone: 'done' },
  rejected: { icon: CircleX, tone: 'missed' },
  failed: { icon: CircleAlert, tone: 'missed' },
} as const;

interface UploadBadgeProps {
  status: UploadStatus;
  /** Replaces the short name of the status. */
  label?: string;
}

export function UploadBadge({ status, label }: UploadBadgeProps): ReactNode {
  const { t } = useTranslation('companion');
  return <StatusBadge {...APPEARANCES[status]} label={label ?? t(`uploads.statuses.${status}`)} />;
}
