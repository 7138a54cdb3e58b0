import { addMinutes } from 'date-fns/addMinutes';
import { chunk, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildScanRequest, createScheduleFixture } from '../support/backend/fixtures';
import {
  getTestTime,
  readSlots,
  resetBackend,
  runSlotJobAt,
  setCurrentTime,
} from '../support/backend/testBackend';

const SLOT_START_MINUTES = [0, 30, 60, 90];
const SLOT_AND_GRACE_MINUTES = 40;

function getInstantAtMinute(minute) {
  return addMinutes(getTestTime('10:00'), minute);
}

/** Multiples of 10 minutes produce equal times and hit the slots' boundaries. */
const minuteArbitrary = fc.integer({ min: -1, max: 15 }).map((step) => step * 10);

const eventsArbitrary = fc
  .tuple(
    fc.array(minuteArbitrary, { minLength: 1, maxLength: 5 }),
    fc.array(minuteArbitrary, { maxLength: 3 }),
  )
  .chain(([scanMinutes, jobMinutes]) => {
    const scans = scanMinutes.map((minute, index) => ({ minute, scanId: `scan-${index}` }));
    const events = [...scans, ...scans, ...jobMinutes.map((minute) => ({ minute }))];
    return fc.shuffledSubarray(events, { minLength: events.length });
  });

function getExpectedSlots(events) {
  const scans = sortBy(
    events.filter(({ scanId }) => scanId),
    ['minute', 'scanId'],
  );
  return SLOT_START_MINUTES.map((startMinute) => {
    const scan = scans.find(
      ({ minute }) => minute >= startMinute && minute <= startMinute + SLOT_AND_GRACE_MINUTES,
    );
    return scan ? { status: 'done', scanId: scan.scanId } : { status: 'missed', scanId: null };
  });
}

function runEvent({ minute, scanId }, { member, zone }) {
  if (!scanId) return runSlotJobAt(getInstantAtMinute(minute));
  setCurrentTime(getInstantAtMinute(minute));
  return member.callFunction('submitScan', buildScanRequest(zone, { clientScanId: scanId }));
}

test('any order and overlap of scans, duplicates and job runs ends in the same slots', async () => {
  const property = fc.asyncProperty(
    eventsArbitrary,
    fc.integer({ min: 1, max: 4 }),
    async (events, concurrency) => {
      await resetBackend();
      const fixture = await createScheduleFixture({ intervalMin: 30, daysOfWeek: [1] });

      for (const concurrentEvents of chunk(events, concurrency)) {
        await Promise.all(concurrentEvents.map((event) => runEvent(event, fixture)));
      }
      await runSlotJobAt(getTestTime('13:00'));

      expect(await readSlots()).toMatchObject(getExpectedSlots(events));
    },
  );

  await fc.assert(property, { seed: 20270301, numRuns: 20 });
});
