import { getLocalTime } from '@tidystamp/domain';
import { range } from 'es-toolkit';
import { failNextCommit, interceptNextCommit } from '../support/backend/commitInterceptor';
import {
  buildScheduleRequest,
  createScheduleFixture,
  createSite,
  createSiteFixture,
  createZone,
  createNumberedZones,
  submitScanAt,
} from '../support/backend/fixtures';
import {
  getTestTime,
  expectRefusal,
  insertRecords,
  readCollection,
  readSlots,
  runSlotJobAt,
  setCurrentTime,
} from '../support/backend/testBackend';

/** Mondays from 08:00 to 16:00, every two hours. */
const MONDAY_TIMING = { daysOfWeek: [1], windowStart: '08:00', windowEnd: '16:00' };

async function describeSlots() {
  return (await readSlots()).map(
    ({ dueStart, dueEnd, status }) =>
      `${getLocalTime(dueStart, 'UTC')}-${getLocalTime(dueEnd, 'UTC')} ${status}`,
  );
}

describe('a new schedule', () => {
  let manager, site, zone, member;

  beforeEach(async () => {
    ({ manager, site, zone, member } = await createSiteFixture());
  });

  function saveSchedule(overrides) {
    return manager.callFunction('saveSchedule', buildScheduleRequest(zone, overrides));
  }

  test("has slots through tomorrow in the site's time zone", async () => {
    await manager.callFunction('saveSite', { ...site, timeZone: 'America/New_York' });

    await saveSchedule();

    expect(await readSlots()).toMatchObject([
      { localDate: '2027-03-01', dueStart: getTestTime('15:00'), graceEnd: getTestTime('17:10') },
      { localDate: '2027-03-02', dueStart: getTestTime('15:00', 1) },
    ]);
  });

  test('created at 15:00 raises no alert for that morning', async () => {
    setCurrentTime(getTestTime('15:00'));
    await saveSchedule(MONDAY_TIMING);

    await runSlotJobAt(getTestTime('15:05'));

    expect(await describeSlots()).toEqual(['14:00-16:00 pending']);
  });

  test("created after midnight covers the rest of yesterday's night shift", async () => {
    setCurrentTime(getTestTime('01:00', 1));

    await saveSchedule({
      daysOfWeek: [1],
      windowStart: '22:00',
      windowEnd: '04:00',
      endsNextDay: true,
    });

    expect(await describeSlots()).toEqual(['00:00-02:00 pending', '02:00-04:00 pending']);
  });

  test('credits a scan that arrives just before the slot in progress is created', async () => {
    setCurrentTime(getTestTime('15:00'));
    interceptNextCommit('slots', () => submitScanAt(member, zone, getTestTime('14:30')));

    await saveSchedule(MONDAY_TIMING);

    expect(await describeSlots()).toEqual(['14:00-16:00 done']);
  });

  test('drops a zone that was archived after the form opened', async () => {
    const archivedZone = await createZone(manager, site, 'Kitchen');
    await manager.callFunction('archiveZone', { zoneId: archivedZone.id });

    await saveSchedule({ zoneIds: [zone.id, archivedZone.id] });

    expect(await readCollection('schedules')).toMatchObject([{ zoneIds: [zone.id] }]);
  });

  test("is refused with another site's zone", async () => {
    const otherZone = await createZone(manager, await createSite(manager));

    await expectRefusal(saveSchedule({ zoneIds: [otherZone.id] }), 'invalid_request');
  });

  test('is refused past 5,000 slots a day', async () => {
    const zoneIds = await createNumberedZones(manager, site, 53);

    await expectRefusal(
      saveSchedule({ zoneIds, windowEnd: '10:00', endsNextDay: true, intervalMin: 15 }),
      'slot_limit_reached',
    );
  });

  test('is refused past 50 schedules at a site', async () => {
    await insertRecords(
      'schedules',
      range(50).map((index) => ({ id: `schedule-${index}`, siteId: site.id })),
    );

    await expectRefusal(saveSchedule(), 'schedule_limit_reached');
  });
});

describe('a change at 12:20, after a missed, an ended and a completed slot', () => {
  const HISTORY = ['08:00-10:00 missed', '10:00-12:00 pending', '12:00-14:00 done'];
  let manager, site, zone, member, schedule;

  beforeEach(async () => {
    ({ manager, site, zone, member, schedule } = await createScheduleFixture(MONDAY_TIMING));
    await runSlotJobAt(getTestTime('12:20'));
    await submitScanAt(member, zone, getTestTime('12:15'));
  });

  function saveChanges(changes) {
    return manager.callFunction('saveSchedule', { ...schedule, ...changes });
  }

  test('saving an unchanged schedule keeps every slot as it is', async () => {
    const slotsBefore = await readSlots();

    await saveChanges({});

    expect(await readSlots()).toEqual(slotsBefore);
  });

  test('editing keeps the history and creates no slot that overlaps it', async () => {
    await saveChanges({ intervalMin: 60 });

    expect(await describeSlots()).toEqual([
      ...HISTORY,
      '14:00-15:00 pending',
      '15:00-16:00 pending',
    ]);
  });

  test('changing the time zone moves only the slots that have not ended', async () => {
    await manager.callFunction('saveSite', { ...site, timeZone: 'Atlantic/Cape_Verde' });

    expect(await describeSlots()).toEqual([...HISTORY, '15:00-17:00 pending']);
  });

  test.each([
    ['pausing', () => saveChanges({ active: false })],
    ['deleting', () => manager.callFunction('deleteSchedule', schedule)],
    ['archiving the zone', () => manager.callFunction('archiveZone', { zoneId: zone.id })],
    ['archiving the site', () => manager.callFunction('archiveSite', site)],
    [
      'closing the dates',
      () =>
        manager.callFunction('saveSite', { ...site, closedDates: ['2027-03-01', '2027-03-08'] }),
    ],
  ])('%s keeps the history and leaves no later slot to miss', async (_description, applyChange) => {
    await applyChange();
    expect(await describeSlots()).toEqual(HISTORY);

    await runSlotJobAt(getTestTime('20:00', 7));

    expect(await readSlots()).toHaveLength(HISTORY.length);
  });

  test('deleting removes the schedule', async () => {
    await manager.callFunction('deleteSchedule', schedule);

    expect(await readCollection('schedules')).toEqual([]);
  });

  test('deleting can be retried', async () => {
    await manager.callFunction('deleteSchedule', schedule);

    await manager.callFunction('deleteSchedule', schedule);

    expect(await readCollection('schedules')).toEqual([]);
  });

  test('resuming does not fill in the pause', async () => {
    await saveChanges({ active: false });
    setCurrentTime(getTestTime('15:00', 7));

    await saveChanges({ active: true });
    await runSlotJobAt(getTestTime('15:05', 7));

    expect((await readSlots()).slice(HISTORY.length)).toMatchObject([
      { dueStart: getTestTime('14:00', 7), status: 'pending' },
    ]);
  });

  test('the job completes a pause that stopped before removing the slots', async () => {
    failNextCommit('slots');
    await expect(saveChanges({ active: false })).rejects.toThrow('Injected');

    await runSlotJobAt(getTestTime('17:00'));

    expect(await readSlots()).toHaveLength(HISTORY.length);
  });

  test('a pause keeps a slot that a concurrent scan completes', async () => {
    setCurrentTime(getTestTime('14:30'));
    interceptNextCommit('slots', () => submitScanAt(member, zone, getTestTime('14:30')));

    await saveChanges({ active: false });

    expect(await describeSlots()).toEqual([...HISTORY, '14:00-16:00 done']);
  });
});
