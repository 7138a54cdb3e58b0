import { formatDateRange, getLocalDate, type LocalDateRange, type Site } from '@tidystamp/domain';
import {
  Chip,
  FilterChip,
  useDisclosure,
  useLanguage,
  ZONE_TYPE_ICONS,
  type Option,
} from '@tidystamp/ui';
import { partition } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeSheet } from '../../components/DateRangeSheet';
import { FilterBar } from '../../components/FilterBar';
import {
  useMembers,
  useSiteMembers,
  useZonesIncludingArchived,
} from '../../hooks/resources/useRecords';

export interface LogFilter {
  zoneId: string | null;
  memberId: string | null;
  dateRange: LocalDateRange | null;
}

interface LogFilterBarProps {
  site: Site;
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

function moveGroupedOptionsLast(options: Option<string>[]): Option<string>[] {
  return partition(options, (option) => option.group === undefined).flat();
}

/** Archived zones and members of other sites stay selectable, since the log keeps their scans. */
export function LogFilterBar({ site, filter, onChange }: LogFilterBarProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const dateSheet = useDisclosure();
  const zones = useZonesIncludingArchived(site.id).data ?? [];
  const [hasOpenedMemberFilter, setHasOpenedMemberFilter] = useState(false);
  const siteMembers = useSiteMembers(site.id).data ?? [];
  const members = useMembers({ enabled: hasOpenedMemberFilter }).data ?? siteMembers;

  const zoneOptions = zones.map((zone) => ({
    value: zone.id,
    label: zone.name,
    icon: ZONE_TYPE_ICONS[zone.type],
    group: zone.archived ? t('scans.archivedZones') : undefined,
  }));
  const memberOptions = members.map((member) => ({
    value: member.id,
    label: member.name,
    group: member.siteIds.includes(site.id) ? undefined : t('scans.otherMembers'),
  }));

  return (
    <FilterBar>
      <FilterChip
        title={t('scans.zone')}
        allLabel={t('scans.allZones')}
        options={moveGroupedOptionsLast(zoneOptions)}
        value={filter.zoneId}
        onChange={(zoneId) => onChange({ ...filter, zoneId })}
      />
      <FilterChip
        title={t('scans.member')}
        allLabel={t('scans.everyone')}
        options={moveGroupedOptionsLast(memberOptions)}
        value={filter.memberId}
        onOpen={() => setHasOpenedMemberFilter(true)}
        onChange={(memberId) => onChange({ ...filter, memberId })}
      />
      <Chip
        role="button"
        label={
          filter.dateRange
            ? formatDateRange(filter.dateRange, 'monthDay', language)
            : t('scans.anyDate')
        }
        isSelected={filter.dateRange !== null}
        trailingIcon={ChevronDown}
        onPress={dateSheet.onOpen}
      />
      <DateRangeSheet
        {...dateSheet}
        value={filter.dateRange}
        latestDate={getLocalDate(new Date(), site.timeZone)}
        onChange={(dateRange) => onChange({ ...filter, dateRange })}
        onClear={() => onChange({ ...filter, dateRange: null })}
      />
    </FilterBar>
  );
}
