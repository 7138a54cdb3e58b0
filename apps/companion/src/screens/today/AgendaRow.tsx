import type { AgendaEntry, AgendaGroup } from '@tidystamp/domain/agenda';
import { IconTile, ZONE_TYPE_ICONS, type Tone } from '@tidystamp/ui';
import { isEqual } from 'es-toolkit/predicate';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { UploadRow } from '../../components/UploadRow';
import { useAgendaDescription } from '../../hooks/useAgendaDescription';

/** A group without an icon shows the zone's type. */
const APPEARANCES: Record<AgendaGroup, { tone: Tone; icon?: LucideIcon }> = {
  due: { tone: 'due' },
  later: { tone: 'neutral' },
  done: { tone: 'done', icon: Check },
  missed: { tone: 'missed', icon: X },
  unscheduled: { tone: 'primary' },
};

interface AgendaRowProps {
  entry: AgendaEntry;
  timeZone: string;
  now: Date;
}

/** Compared by value, because each scan rebuilds every entry of the agenda. */
export const AgendaRow = memo(function AgendaRow({
  entry,
  timeZone,
  now,
}: AgendaRowProps): ReactNode {
  const description = useAgendaDescription(entry, timeZone, now);
  const { tone, icon = ZONE_TYPE_ICONS[entry.zone.type] } = APPEARANCES[entry.group];
  return (
    <UploadRow
      testID={`agenda-row-${entry.group}`}
      leading={<IconTile icon={icon} tone={tone} />}
      title={entry.zone.name}
      subtitle={description}
      status={entry.hasWaitingScan ? 'waiting' : null}
    />
  );
}, isEqual);
