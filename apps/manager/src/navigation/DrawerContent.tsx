import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import {
  Avatar,
  Column,
  CountBadge,
  createStylesHook,
  Icon,
  Logo,
  radii,
  Row,
  RowContent,
  spacing,
  Text,
  Touchable,
} from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../hooks/account/useAccount';
import { useUnreadAlertCount } from '../hooks/resources/useAlerts';
import { useOrganization } from '../hooks/resources/useRecords';
import type { DrawerParams } from './routeParams';

const ENTRY_ICONS: Record<keyof DrawerParams, LucideIcon> = {
  Sites: Building2,
  Alerts: Bell,
  Issues: MessageSquareWarning,
  Team: Users,
  Reports: FileText,
  Settings,
};

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  const { user } = useAccount();
  const organization = useOrganization().data;
  const unreadAlertCount = useUnreadAlertCount();

  return (
    <Column
      grow
      aria-hidden={isClosed}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={44} />
        <Column grow>
          <Text variant="title" color="primary">
            Tidystamp
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {organization?.name}
          </Text>
        </Column>
      </Row>
      <ScrollView role="navigation" contentContainerStyle={styles.entries}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof DrawerParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'text';
          const label = t(`shell.entries.${name}`);
          const badgeCount = name === 'Alerts' ? unreadAlertCount : 0;
          return (
            <Touchable
              key={route.key}
              aria-label={
                badgeCount > 0 ? t('alerts.labelWithUnread', { label, count: badgeCount }) : label
              }
              accessibilityState={{ selected: isSelected }}
              disabled={isClosed}
              onPress={() => {
                navigation.navigate(name);
                navigation.closeDrawer();
              }}
              style={[styles.entry, isSelected && styles.selectedEntry]}
            >
              <Icon icon={ENTRY_ICONS[name]} color={color} size={22} />
              <Text variant={isSelected ? 'strong' : 'medium'} color={color} style={styles.label}>
                {label}
              </Text>
              <CountBadge count={badgeCount} />
            </Touchable>
          );
        })}
      </ScrollView>
      <View style={styles.identity}>
        <RowContent
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={t(`shell.roles.${user.role}`)}
        />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  brand: { paddingHorizontal: 20, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  entries: { gap: spacing.xs, paddingHorizontal: spacing.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  selectedEntry: { backgroundColor: palette.primaryTint },
  label: { flex: 1 },
  identity: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
}));
