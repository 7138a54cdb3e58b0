import type { SlotPhase } from '@tidystamp/domain';
import { Row, StatusBadge, type Tone } from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SlotWithPhase } from '../../hooks/resources/useCurrentSlots';

const PHASES: SlotPhase[] = ['done', 'due', 'missed', 'upcoming'];

export const PHASE_STYLES: Record<SlotPhase, { icon: LucideIcon; tone: Tone }> = {
  done: { icon: Check, tone: 'done' },
  due: { icon: Clock, tone: 'due' },
  missed: { icon: X, tone: 'missed' },
  upcoming: { icon: Minus, tone: 'neutral' },
};

/** A label such as "3 due now" for each phase that occurs in `slots`. */
export function usePhaseCounts(slots: SlotWithPhase[]): { phase: SlotPhase; label: string }[] {
  const { t } = useTranslation('manager');
  return PHASES.flatMap((phase) => {
    const count = slots.filter((slot) => slot.phase === phase).length;
    return count > 0 ? [{ phase, label: t(`zones.phaseCounts.${phase}`, { count }) }] : [];
  });
}

interface SlotPhaseBadgesProps {
  slots: SlotWithPhase[];
  style?: StyleProp<ViewStyle>;
}

/** Counts upcoming slots only while there are no others. */
export function SlotPhaseBadges({ slots, style }: SlotPhaseBadgesProps): ReactNode {
  const phaseCounts = usePhaseCounts(slots).filter(
    ({ phase }, index) => phase !== 'upcoming' || index === 0,
  );
  if (phaseCounts.length === 0) return null;
  return (
    <Row wrap gap="sm" style={style}>
      {phaseCounts.map(({ phase, label }) => (
        <StatusBadge key={phase} label={label} {...PHASE_STYLES[phase]} />
      ))}
    </Row>
  );
}
