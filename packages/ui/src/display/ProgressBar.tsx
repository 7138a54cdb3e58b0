import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

interface ProgressBarProps {
  doneCount: number;
  missedCount?: number;
  totalCount: number;
  /** The spoken summary. */
  label: string;
}

export function ProgressBar({
  doneCount,
  missedCount = 0,
  totalCount,
  label,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const remainingCount = totalCount - doneCount - missedCount;
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      {doneCount > 0 && <View style={[styles.done, { flex: doneCount }]} />}
      {missedCount > 0 && <View style={[styles.missed, { flex: missedCount }]} />}
      {remainingCount > 0 && <View style={{ flex: remainingCount }} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: palette.neutralTint,
  },
  done: { backgroundColor: palette.chartDone },
  missed: { backgroundColor: palette.chartMissed },
}));
