import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant={isSelected ? 'strong' : 'medium'}
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tabList: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.primary },
}));
