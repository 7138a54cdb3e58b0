import { countBy, range } from 'es-toolkit';
import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { failNextCommit, interceptNextCommit } from '../support/backend/commitInterceptor';
import {
  createScheduleFixture,
  createNumberedZones,
  submitScanAt,
} from '../support/backend/fixtures';
import {
  getTestTime,
  dependencies,
  getPushMessages,
  insertRecords,
  logger,
  readCollection,
  readSlots,
  runSlotJobAt,
  setCurrentTime,
} from '../support/backend/testBackend';

async function readSlotStatuses() {
  return (await readSlots()).map(({ status }) => status);
}

test("creates tomorrow's slots at midnight", async () => {
  await createScheduleFixture();

  await runSlotJobAt(getTestTime('00:00', 1));

  expect((await readSlots()).at(-1)).toMatchObject({ localDate: '2027-03-03' });
  expect(await readCollection('schedules')).toMatchObject([
    { slotsGeneratedUntil: getTestTime('00:00', 3) },
  ]);
});

test("completes a run that died after creating tomorrow's slots", async () => {
  await createScheduleFixture();
  interceptNextCommit('siteRevisions', () => failNextCommit('schedules'));
  await runSlotJobAt(getTestTime('00:00', 1));

  await runSlotJobAt(getTestTime('00:05', 1));

  expect(logger.error).toHaveBeenCalledTimes(1);
  expect(await readCollection('schedules')).toMatchObject([
    { slotsGeneratedUntil: getTestTime('00:00', 3) },
  ]);
});

test('after a three-day outage creates the slots, credits the scans and marks the rest', async () => {
  const { member, zone } = await createScheduleFixture();
  setCurrentTime(getTestTime('11:00', 2));
  await submitScanAt(member, zone, getTestTime('11:00', 2));

  await runSlotJobAt(getTestTime('13:00', 3));

  expect(await readSlotStatuses()).toEqual(['missed', 'missed', 'done', 'missed', 'pending']);
  expect(getPushMessages()).toMatchObject([{ title: '3 missed cleanings at Gym North' }]);
});

test('reports the misses of an outage during which the schedule was paused', async () => {
  const { manager, schedule } = await createScheduleFixture();
  setCurrentTime(getTestTime('09:00', 3));
  await manager.callFunction('saveSchedule', { ...schedule, active: false });

  await runSlotJobAt(getTestTime('13:00', 3));

  expect(await readSlotStatuses()).toEqual(['missed', 'missed', 'missed']);
});

test('creates and marks more slots than one batch holds', async () => {
  const { manager, site, schedule } = await createScheduleFixture();
  const zoneIds = await createNumberedZones(manager, site, 30);
  await manager.callFunction('saveSchedule', { ...schedule, zoneIds, intervalMin: 15 });

  await runSlotJobAt(getTestTime('09:00', 2));

  expect(countBy(await readSlots(), ({ status }) => status)).toEqual({ missed: 480, pending: 480 });
});

test("leaves no future slot when a pause lands between the job's read and its write", async () => {
  const { manager, schedule } = await createScheduleFixture();
  interceptNextCommit('slots', () =>
    manager.callFunction('saveSchedule', { ...schedule, active: false }),
  );

  await runSlotJobAt(getTestTime('00:00', 1));

  expect(await readSlotStatuses()).toEqual(['missed']);
});

test('logs a failing schedule and processes the others', async () => {
  await createScheduleFixture();
  const [schedule] = await readCollection('schedules');
  await insertRecords('schedules', [{ ...schedule, id: '0-orphan', siteId: 'missing-site' }]);

  await runSlotJobAt(getTestTime('00:00', 1));

  expect(await readSlotStatuses()).toEqual(['missed', 'pending', 'pending']);
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('0-orphan'), expect.anything());
});

test('sends one push from two overlapping runs', async () => {
  await createScheduleFixture();

  await Promise.all([runSlotJobAt(getTestTime('12:26')), runSlotJobAt(getTestTime('12:26'))]);

  expect(getPushMessages()).toHaveLength(1);
});

test('sends the alert of a run that died between marking and sending', async () => {
  const { manager, pushToken } = await createScheduleFixture();
  await manager.callFunction('unregisterPushToken', { pushToken });
  // This run never returns from the send, so it holds the lease as a killed process would.
  await new Promise((onSend) => {
    dependencies.mailSender = { send: () => new Promise(() => onSend()) };
    runSlotJobAt(getTestTime('12:26'));
  });
  expect((await readSlots())[0]).toMatchObject({ status: 'missed', notifiedAt: null });
  await manager.callFunction('registerPushToken', { pushToken });

  await runSlotJobAt(getTestTime('12:31'));

  expect(getPushMessages()).toHaveLength(1);
});

test.each([10, 500])(
  'with nothing due at %i sites runs four empty queries and no write',
  async (siteCount) => {
    await createScheduleFixture();
    await runSlotJobAt(getTestTime('12:26'));
    for (const collectionName of ['sites', 'schedules', 'slots']) {
      const records = await readCollection(collectionName);
      const copies = range(1, siteCount).flatMap((index) =>
        records.map((record) => ({
          ...record,
          id: `${record.id}-${index}`,
          siteId: `${record.siteId}-${index}`,
        })),
      );
      await insertRecords(collectionName, copies);
    }
    const querySpy = jest.spyOn(Query.prototype, 'get');
    const documentReadSpy = jest.spyOn(Firestore.prototype, 'getAll');
    const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');

    await runSlotJobAt(getTestTime('12:31'));

    const queryResults = await Promise.all(querySpy.mock.results.map(({ value }) => value));
    expect(queryResults.map(({ size }) => size)).toEqual([0, 0, 0, 0]);
    expect(documentReadSpy).not.toHaveBeenCalled();
    expect(commitSpy).not.toHaveBeenCalled();
  },
);
