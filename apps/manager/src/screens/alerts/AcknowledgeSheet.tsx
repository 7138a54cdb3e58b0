import { formatSlotWindow } from '@tidystamp/domain';
import { Sheet, useLanguage, type DisclosureProps } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcknowledgeForm } from './AcknowledgeForm';
import type { Alert } from './alertRows';

export function AcknowledgeSheet({
  slot,
  site,
  ...sheetProps
}: Alert & DisclosureProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  return (
    <Sheet {...sheetProps} title={t('alerts.acknowledgeOne')}>
      <AcknowledgeForm
        key={slot.id}
        target={{ slotId: slot.id }}
        summary={`${slot.zoneName} · ${formatSlotWindow(slot, site.timeZone, 'full', language)}`}
        onAcknowledged={sheetProps.onClose}
      />
    </Sheet>
  );
}
