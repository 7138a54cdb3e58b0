import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { spacing, type Tone } from '../theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} shape="circle" size={88} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function NoResultsState({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      action={{ label: t('actions.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon={CircleAlert}
      tone="missed"
      title={t('states.errorTitle')}
      message={message}
      action={{ label: t('actions.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: 2 * spacing.xxl,
  },
  title: { marginTop: spacing.md, maxWidth: '100%' },
  message: { width: '100%', maxWidth: 320 },
  action: { minWidth: 128, marginTop: spacing.md, paddingHorizontal: 20 },
});
