import { MISS_REASONS, type MissReason } from '@tidystamp/domain';
import {
  Button,
  Chip,
  Column,
  FailureNotice,
  Field,
  Row,
  spacing,
  Text,
  useToast,
} from '@tidystamp/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAcknowledgeAlerts, type AcknowledgeTarget } from '../../hooks/resources/useAlerts';
import { useOnlineAction } from '../../hooks/useConnection';

interface AcknowledgeFormProps {
  target: AcknowledgeTarget;
  /** Names the alerts in `target`. */
  summary: string;
  onAcknowledged: () => void;
}

export function AcknowledgeForm({
  target,
  summary,
  onAcknowledged,
}: AcknowledgeFormProps): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const showToast = useToast();
  const requireOnline = useOnlineAction();
  const acknowledgeAlerts = useAcknowledgeAlerts();
  const [missReason, setMissReason] = useState<MissReason | null>(null);
  const count = 'count' in target ? target.count : 1;

  function handleSuccess(): void {
    onAcknowledged();
    showToast(t('alerts.acknowledgedToast', { count }));
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column gap="xs">
        <Text variant="medium">{summary}</Text>
        <Text variant="caption">{t('alerts.consequence', { count })}</Text>
      </Column>
      <Field label={t('alerts.reason')}>
        <Row wrap role="radiogroup" aria-label={t('alerts.reason')} style={styles.reasons}>
          {MISS_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={t(`common:missReasons.${reason}`)}
              isSelected={reason === missReason}
              onPress={() => setMissReason(reason === missReason ? null : reason)}
            />
          ))}
        </Row>
      </Field>
      <FailureNotice error={acknowledgeAlerts.error} />
      <Button
        label={t('alerts.submit', { count })}
        isLoading={acknowledgeAlerts.isPending}
        {...requireOnline(() =>
          acknowledgeAlerts.mutate({ target, missReason }, { onSuccess: handleSuccess }),
        )}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  reasons: { columnGap: spacing.sm },
});
