import {
  getInstantRange,
  getLocalDate,
  getOverdueCutoff,
  MAX_FILTER_VALUES,
  type LocalDate,
  type Site,
  type Slot,
} from '@tidystamp/domain';
import { chunk, groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { startAfter, where, type QueryConstraint } from 'firebase/firestore';
import { buildRunningWindowConstraints } from './currentSlots';
import { countRecords, fetchRecords, type DataScope } from './scopedQueries';

export interface SlotCounts {
  doneCount: number;
  missedCount: number;
  totalCount: number;
  /** When the counts change without a write: at a site's midnight or the end of a night shift. */
  expiresAtMs: number;
}

/** Sites that have the same local date, so that one query counts the slots of all. */
export interface SiteGroup {
  sites: Site[];
  today: LocalDate;
}

/** Oldest sites first, so that adding or renaming a site leaves the other groups as they are. */
export function groupSitesByDate(sites: Site[], now: Date): SiteGroup[] {
  const sitesByDate = groupBy(sortBy(sites, ['createdAt']), (site) =>
    getLocalDate(now, site.timeZone),
  );
  return Object.entries(sitesByDate).flatMap(([today, dateSites]) =>
    chunk(dateSites, MAX_FILTER_VALUES).map((groupSites) => ({ sites: groupSites, today })),
  );
}

export function sumSlotCounts(counts: SlotCounts[]): SlotCounts {
  return {
    doneCount: sumBy(counts, ({ doneCount }) => doneCount),
    missedCount: sumBy(counts, ({ missedCount }) => missedCount),
    totalCount: sumBy(counts, ({ totalCount }) => totalCount),
    expiresAtMs: Math.min(...counts.map(({ expiresAtMs }) => expiresAtMs)),
  };
}

/** The instant at which the overdue cutoff reaches the slot's `graceEnd`. */
export function getOverdueTimeMs(slot: Slot, now: Date): number {
  return slot.graceEnd.getTime() + (now.getTime() - getOverdueCutoff(now).getTime());
}

function narrowScope(scope: DataScope, { sites }: SiteGroup): DataScope {
  return { ...scope, siteIds: sites.map((site) => site.id) };
}

/** The last slot of the next window after `previousSlot`'s that runs on from an earlier date. */
export async function findRunningWindow(
  scope: DataScope,
  group: SiteGroup,
  now: Date,
  previousSlot?: Slot,
): Promise<Slot | undefined> {
  const constraints = buildRunningWindowConstraints(group.today, now);
  if (previousSlot) constraints.push(startAfter(previousSlot.localDate, previousSlot.scheduleId));
  const [slot] = await fetchRecords(narrowScope(scope, group), {
    collectionName: 'slots',
    constraints,
  });
  return slot;
}

async function listRunningWindows(scope: DataScope, group: SiteGroup, now: Date): Promise<Slot[]> {
  const lastSlots: Slot[] = [];
  let lastSlot = await findRunningWindow(scope, group, now);
  while (lastSlot) {
    lastSlots.push(lastSlot);
    lastSlot = await findRunningWindow(scope, group, now, lastSlot);
  }
  return lastSlots;
}

/** Counts the slots that `selectCurrentSlots` selects, reading one document for each night shift. */
export async function countCurrentSlots(
  scope: DataScope,
  group: SiteGroup,
  now: Date,
): Promise<SlotCounts> {
  const { sites, today } = group;

  async function countWindow(filters: QueryConstraint[], expiresAtMs: number): Promise<SlotCounts> {
    const countSlots = (...statusFilters: QueryConstraint[]): Promise<number> =>
      countRecords(narrowScope(scope, group), {
        collectionName: 'slots',
        constraints: [...filters, ...statusFilters],
      });
    const [totalCount, doneCount, missedCount] = await Promise.all([
      countSlots(),
      countSlots(where('status', '==', 'done')),
      countSlots(where('status', '==', 'missed')),
    ]);
    return { doneCount, missedCount, totalCount, expiresAtMs };
  }

  function countRunningWindow(lastSlot: Slot): Promise<SlotCounts> {
    const { localDate, scheduleId } = lastSlot;
    const filters = [where('localDate', '==', localDate), where('scheduleId', '==', scheduleId)];
    return countWindow(filters, getOverdueTimeMs(lastSlot, now));
  }

  const midnightTimesMs = sites.map(({ timeZone }) =>
    getInstantRange({ startDate: today, endDate: today }, timeZone).end.getTime(),
  );
  const [todayCounts, runningWindowCounts] = await Promise.all([
    countWindow([where('localDate', '==', today)], Math.min(...midnightTimesMs)),
    listRunningWindows(scope, group, now).then((slots) =>
      Promise.all(slots.map(countRunningWindow)),
    ),
  ]);
  return sumSlotCounts([todayCounts, ...runningWindowCounts]);
}
