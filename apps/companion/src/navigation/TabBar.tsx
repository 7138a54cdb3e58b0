import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  CountBadge,
  createStylesHook,
  fontFamilies,
  Icon,
  spacing,
  Text,
  Touchable,
} from '@tidystamp/ui';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useItemCount, useUnsentCount } from '../hooks/useUploads';

const TABS = [
  { name: 'Today', icon: ListChecks, labelKey: 'today.title' },
  { name: 'History', icon: History, labelKey: 'history.title' },
  { name: 'Settings', icon: Settings, labelKey: 'settings.title' },
] as const;

/** Grows with the font scale, which the library's fixed-height bar does not. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('companion');
  const styles = useStyles();
  const unsentCount = useUnsentCount();
  const badgeTone = useItemCount('failed') > 0 ? 'missed' : 'due';

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        const count = name === 'History' ? unsentCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('history.titleWithUnsent', { count }) : t(labelKey)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={24} />
            <Text variant="label" color={color} style={isSelected && styles.selectedLabel}>
              {t(labelKey)}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={count} tone={badgeTone} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  selectedLabel: { fontFamily: fontFamilies.bold },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: spacing.sm },
}));
