import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.surface, styles.content, style]}>{children}</View>;
  return (
    <View style={styles.surface}>
      <Touchable onPress={onPress} style={[styles.content, style]}>
        {children}
      </Touchable>
    </View>
  );
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.surface}>
      {Children.map(rows, (row, index) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a group. A virtualized list uses it directly, since its rows share no parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  surface: {
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  content: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  item: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  firstItem: {
    borderTopWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
