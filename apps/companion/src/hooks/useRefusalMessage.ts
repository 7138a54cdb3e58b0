import { useTranslation } from 'react-i18next';
import type { UploadItem } from '../services/uploads/uploadItems';

/** Why the server rejected or refused `item`, and what to do. Null for any other item. */
export function useRefusalMessage(item: UploadItem): string | null {
  const { t } = useTranslation('companion');
  if (item.kind === 'scan' && item.rejectReason) {
    return t(`uploads.rejections.${item.rejectReason}`);
  }
  if (item.status !== 'failed') return null;
  return item.failureReason === 'site_not_assigned'
    ? t('uploads.rejections.not_assigned')
    : t('uploads.refused');
}
