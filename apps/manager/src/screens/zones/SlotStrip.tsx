import type { SlotPhase } from '@tidystamp/domain';
import { Column, Icon, radii, Row, TONES, usePalette, type ColorName } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SlotWithPhase } from '../../hooks/resources/useCurrentSlots';
import { PHASE_STYLES, SlotPhaseBadges, usePhaseCounts } from './SlotPhaseBadges';

const MAX_SLOTS_WITH_ICONS = 12;
const MAX_SLOTS_WITH_GAPS = 48;

const DENSE_CELL_COLORS: Record<SlotPhase, ColorName> = {
  done: 'chartDone',
  due: 'chartDue',
  missed: 'chartMissed',
  upcoming: 'neutralTint',
};

/** One cell for each slot, in order. A strip too dense for icons has its counts beneath it. */
export function SlotStrip({ slots }: { slots: SlotWithPhase[] }): ReactNode {
  const palette = usePalette();
  const spokenSummary = usePhaseCounts(slots)
    .map(({ label }) => label)
    .join(', ');

  if (slots.length > MAX_SLOTS_WITH_ICONS) {
    return (
      <Column gap="sm">
        <Row
          aria-hidden
          style={[styles.denseStrip, slots.length <= MAX_SLOTS_WITH_GAPS && styles.denseGap]}
        >
          {slots.map(({ phase }, index) => (
            <View
              key={index}
              style={[styles.denseCell, { backgroundColor: palette[DENSE_CELL_COLORS[phase]] }]}
            />
          ))}
        </Row>
        <SlotPhaseBadges slots={slots} />
      </Column>
    );
  }
  return (
    <Row accessible role="img" aria-label={spokenSummary} gap="xs">
      {slots.map(({ phase }, index) => {
        const { icon, tone } = PHASE_STYLES[phase];
        return (
          <View
            key={index}
            style={[styles.cell, { backgroundColor: palette[TONES[tone].background] }]}
          >
            {phase !== 'upcoming' && <Icon icon={icon} color={TONES[tone].foreground} size={16} />}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: 26, borderRadius: 6 },
  denseStrip: { overflow: 'hidden', borderRadius: radii.pill },
  denseGap: { gap: 2 },
  denseCell: { flex: 1, height: 10 },
});
