import { failNextCommit, interceptNextCommit } from '../support/backend/commitInterceptor';
import {
  buildScanRequest,
  createScheduleFixture,
  createZone,
  submitScanAt,
} from '../support/backend/fixtures';
import {
  getTestTime,
  getPushMessages,
  readSlots,
  runSlotJobAt,
  setCurrentTime,
} from '../support/backend/testBackend';

let manager, site, zone, member, schedule, pushToken;

beforeEach(async () => {
  ({ manager, site, zone, member, schedule, pushToken } = await createScheduleFixture());
});

async function readFirstSlot() {
  return (await readSlots())[0];
}

describe('a 10:00 to 12:00 slot with 10 minutes of grace', () => {
  test('is missed at 12:26, with one push', async () => {
    await runSlotJobAt(getTestTime('12:26'));

    const slot = await readFirstSlot();
    expect(slot).toMatchObject({
      status: 'missed',
      missedAt: getTestTime('12:26'),
      notifiedAt: getTestTime('12:26'),
    });
    expect(getPushMessages()).toEqual([
      {
        tokens: [pushToken],
        title: 'Missed cleaning at Gym North',
        body: 'Lobby · Mar 1, 10:00\u00a0AM – 12:00\u00a0PM',
        data: { type: 'missed', siteId: site.id, zoneId: zone.id, slotId: slot.id },
      },
    ]);
  });

  test.each([
    ['12:25:00.000', 'pending'],
    ['12:25:00.001', 'missed'],
  ])('after a job run at %s is %s', async (time, status) => {
    await runSlotJobAt(getTestTime(time));

    expect(await readFirstSlot()).toMatchObject({ status });
  });

  test.each([
    ['09:59:59.999', 'pending'],
    ['10:00:00.000', 'done'],
    ['12:10:00.000', 'done'],
    ['12:10:00.001', 'pending'],
  ])('after a scan at %s is %s', async (time, status) => {
    setCurrentTime(getTestTime('12:20'));

    await submitScanAt(member, zone, getTestTime(time));

    expect(await readFirstSlot()).toMatchObject({ status });
  });

  test('is done after a late upload of an 11:30 scan, and its alert clears', async () => {
    await runSlotJobAt(getTestTime('12:26'));

    const scanId = await submitScanAt(member, zone, getTestTime('11:30'));

    expect(await readFirstSlot()).toMatchObject({
      status: 'done',
      scanId,
      scannedAt: getTestTime('11:30'),
      scanMemberName: 'Rosa Díaz',
      missedAt: null,
    });
  });

  test.each([
    [
      'a rejected scan',
      () => member.callFunction('submitScan', buildScanRequest(zone, { method: 'manual' })),
    ],
    [
      "another zone's scan",
      async () =>
        submitScanAt(member, await createZone(manager, site, 'Kitchen'), getTestTime('11:00')),
    ],
  ])('is not completed by %s', async (_description, submitScan) => {
    setCurrentTime(getTestTime('11:00'));
    await submitScan();

    await runSlotJobAt(getTestTime('12:26'));

    expect(await readFirstSlot()).toMatchObject({ status: 'missed' });
  });
});

test("a scan in one slot's grace period also completes the next slot", async () => {
  await manager.callFunction('saveSchedule', { ...schedule, intervalMin: 60, daysOfWeek: [1] });
  setCurrentTime(getTestTime('11:05'));

  const scanId = await submitScanAt(member, zone, getTestTime('11:05'));

  expect(await readSlots()).toMatchObject([{ scanId }, { scanId }]);
});

describe('acknowledging', () => {
  async function acknowledgeFirstSlot() {
    const { id } = await readFirstSlot();
    await manager.callFunction('acknowledgeAlerts', { slotIds: [id], missReason: 'no_access' });
  }

  beforeEach(() => runSlotJobAt(getTestTime('12:26')));

  test('leaves the slot missed', async () => {
    await acknowledgeFirstSlot();

    expect(await readFirstSlot()).toMatchObject({
      status: 'missed',
      acknowledgedBy: manager.id,
      missReason: 'no_access',
    });
  });

  test('is undone by a late scan', async () => {
    await acknowledgeFirstSlot();

    await submitScanAt(member, zone, getTestTime('11:30'));

    expect(await readFirstSlot()).toMatchObject({
      status: 'done',
      acknowledgedBy: null,
      missReason: null,
    });
  });

  test('skips a slot that a late scan completed', async () => {
    await submitScanAt(member, zone, getTestTime('11:30'));

    await acknowledgeFirstSlot();

    expect(await readFirstSlot()).toMatchObject({ status: 'done', acknowledgedBy: null });
  });
});

describe('races and crashes', () => {
  test("a scan between the job's read and its write leaves the slot done, with no push", async () => {
    interceptNextCommit('slots', () => submitScanAt(member, zone, getTestTime('11:30')));

    await runSlotJobAt(getTestTime('12:26'));

    expect(await readFirstSlot()).toMatchObject({ status: 'done' });
    expect(getPushMessages()).toEqual([]);
  });

  test("an earlier scan between a later scan's read and its write keeps the credit", async () => {
    setCurrentTime(getTestTime('12:00'));
    interceptNextCommit('slots', () => submitScanAt(member, zone, getTestTime('10:30')));

    await submitScanAt(member, zone, getTestTime('11:30'));

    expect(await readFirstSlot()).toMatchObject({ scannedAt: getTestTime('10:30') });
  });

  describe('after submitScan stopped between the scan and the slot', () => {
    let request;

    beforeEach(async () => {
      setCurrentTime(getTestTime('11:00'));
      request = buildScanRequest(zone);
      failNextCommit('slots');
      await expect(member.callFunction('submitScan', request)).rejects.toThrow('Injected');
    });

    test('the retry completes the slot', async () => {
      await member.callFunction('submitScan', request);

      expect(await readFirstSlot()).toMatchObject({ status: 'done' });
    });

    test('the job completes the slot and sends no push', async () => {
      await runSlotJobAt(getTestTime('12:26'));

      expect(await readFirstSlot()).toMatchObject({ status: 'done', scanId: request.clientScanId });
      expect(getPushMessages()).toEqual([]);
    });
  });
});
