import {
  Column,
  Icon,
  radii,
  spacing,
  Text,
  TONES,
  useAnnouncement,
  usePalette,
  type Tone,
} from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Below this window height, or above this title length, the full size would need scrolling. */
const MIN_FULL_SIZE_HEIGHT = 760;
const MAX_FULL_SIZE_TITLE_LENGTH = 36;
/** Up to this length, a title in display type fits the compact layout too. */
const MAX_SHORT_TITLE_LENGTH = 22;

interface ResultSummaryProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: Tone;
  title: string;
}

export function ResultSummary({ icon, tone, title, children }: ResultSummaryProps): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const isCompact = height < MIN_FULL_SIZE_HEIGHT || title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  const circleStyle = { padding: isCompact ? spacing.md : 22, borderRadius: radii.pill };

  useAnnouncement(title);

  return (
    <Column gap="md" align="center" justify="center" style={styles.summary}>
      <View style={[circleStyle, { backgroundColor: palette[background] }]}>
        <View style={[circleStyle, { backgroundColor: palette[foreground] }]}>
          <Icon icon={icon} color="surface" size={isCompact ? 40 : 60} />
        </View>
      </View>
      <Text
        role="heading"
        variant={isCompact && title.length > MAX_SHORT_TITLE_LENGTH ? 'title' : 'display'}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  title: { maxWidth: '100%', marginTop: spacing.sm },
});
