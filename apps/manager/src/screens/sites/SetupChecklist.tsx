import type { Site, Zone } from '@tidystamp/domain';
import {
  Column,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  ProgressBar,
  Row,
  RowGroup,
  spacing,
  Text,
  Touchable,
} from '@tidystamp/ui';
import { differenceInDays } from 'date-fns/differenceInDays';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useSetSetupFlag, useSetupFlags } from '../../hooks/resources/useSetupFlags';
import { useSetupSteps, type SetupStep } from './useSetupSteps';

const NEW_SITE_AGE_DAYS = 7;

/** A site is new for a week or until its first scan, so no new phone shows an old site's steps. */
export function useIsSetupOffered(site: Site, zones: Zone[], now: Date): boolean {
  const { isManager } = useAccount();
  const { isDismissed } = useSetupFlags(site.id);
  const isNewSite =
    differenceInDays(now, site.createdAt) < NEW_SITE_AGE_DAYS ||
    zones.every((zone) => !zone.lastScanAt);
  return isManager && isNewSite && !isDismissed;
}

/** Renders nothing once every step is done. */
export function SetupChecklist({ site, zones }: { site: Site; zones: Zone[] }): ReactNode {
  const { t } = useTranslation('manager');
  const setSetupFlag = useSetSetupFlag();
  const steps = useSetupSteps(site, zones);
  if (!steps || steps.every((step) => step.isDone)) return null;

  const progress = {
    doneCount: steps.filter((step) => step.isDone).length,
    totalCount: steps.length,
  };
  return (
    <View style={styles.container}>
      <RowGroup>
        <Column gap="sm" style={styles.header}>
          <Row style={styles.titleRow}>
            <Column grow>
              <Text role="heading" variant="heading">
                {t('setup.title')}
              </Text>
              <Text variant="caption">{t('setup.progress', progress)}</Text>
            </Column>
            <IconButton
              icon={X}
              label={t('setup.dismiss')}
              color="textSecondary"
              onPress={() => setSetupFlag(site.id, 'isDismissed')}
            />
          </Row>
          <ProgressBar {...progress} label={t('setup.progress', progress)} />
        </Column>
        {steps.map((step) => (
          <SetupStepRow key={step.name} {...step} />
        ))}
      </RowGroup>
    </View>
  );
}

function SetupStepRow({ name, isDone, onPress }: SetupStep): ReactNode {
  const { t } = useTranslation('manager');
  const title = t(`setup.steps.${name}`);
  return (
    <Touchable
      aria-label={isDone ? t('setup.completedStep', { step: title }) : title}
      onPress={onPress}
      style={styles.step}
    >
      <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'done' : 'outline'} size={22} />
      <Text
        variant={isDone ? 'body' : 'medium'}
        color={isDone ? 'textSecondary' : 'text'}
        style={styles.stepTitle}
      >
        {title}
      </Text>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  header: { padding: spacing.lg, paddingTop: spacing.md },
  titleRow: { marginRight: -spacing.md },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stepTitle: { flex: 1 },
});
