import { ChipRow, createStylesHook, spacing } from '@tidystamp/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** A row of chips that stays above a scrolling list. */
export function FilterBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    zIndex: 1,
    // Overlaps most of the list's own top padding.
    marginBottom: -spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.background,
  },
}));
