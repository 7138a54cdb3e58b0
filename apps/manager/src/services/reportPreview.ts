import { getOverdueCutoff, type LocalDateRange, type SlotStatus } from '@tidystamp/domain';
import { splitChartRange, type CleaningCounts } from '@tidystamp/domain/reports';
import { where, type QueryConstraint } from 'firebase/firestore';
import { countRecords, type DataScope } from './scopedQueries';

export interface ChartBar extends CleaningCounts {
  range: LocalDateRange;
}

function countSlots(
  scope: DataScope,
  { startDate, endDate }: LocalDateRange,
  status: SlotStatus,
  ...extraConstraints: QueryConstraint[]
): Promise<number> {
  return countRecords(scope, {
    collectionName: 'slots',
    constraints: [
      where('status', '==', status),
      where('localDate', '>=', startDate),
      where('localDate', '<=', endDate),
      ...extraConstraints,
    ],
  });
}

/** Counts the slots of every site in `scope`. As in a certificate, an overdue slot is missed. */
export async function fetchChartBars(
  scope: DataScope,
  range: LocalDateRange,
  now: Date,
): Promise<ChartBar[]> {
  const countOverdueSlots = (countedRange: LocalDateRange): Promise<number> =>
    countSlots(scope, countedRange, 'pending', where('graceEnd', '<', getOverdueCutoff(now)));
  // There are usually none, which saves a query for each bar.
  const hasOverdueSlots = (await countOverdueSlots(range)) > 0;

  return Promise.all(
    splitChartRange(range).map(async (barRange) => {
      const [doneCount, missedCount, overdueCount] = await Promise.all([
        countSlots(scope, barRange, 'done'),
        countSlots(scope, barRange, 'missed'),
        hasOverdueSlots ? countOverdueSlots(barRange) : 0,
      ]);
      return { range: barRange, doneCount, missedCount: missedCount + overdueCount };
    }),
  );
}
