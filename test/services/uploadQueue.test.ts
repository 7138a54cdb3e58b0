import fc from 'fast-check';
import {
  createCallError,
  createTestPhone,
  LOBBY,
} from '../../apps/companion/src/testSupport/createTestPhone';
import {
  createBase64Image,
  createMember,
  createSiteFixture,
  registerPushToken,
  signInMember,
} from '../support/backend/fixtures';
import {
  dependencies,
  getPushMessages,
  readCollection,
  signedOutCaller,
} from '../support/backend/testBackend';

/** The companion's upload queue, calling the real handlers on a shared clock. */
async function createPhoneFixture() {
  const fixture = await createSiteFixture();
  const phone = createTestPhone({
    memberId: fixture.member.id,
    callFunction: jest.fn(fixture.member.callFunction),
    timeMs: dependencies.getCurrentTime().getTime(),
  });
  phone.isOnline = false;
  dependencies.getCurrentTime = () => new Date(phone.timeMs);
  return { ...fixture, phone };
}

test('a scan ends as one record after a 500, a missing token and a lost response', async () => {
  const { phone, member, zone } = await createPhoneFixture();
  phone.callFunction
    .mockRejectedValueOnce(createCallError('internal'))
    .mockImplementationOnce(signedOutCaller.callFunction)
    .mockImplementationOnce(async (name, request) => {
      await member.callFunction(name, request);
      throw createCallError('deadline-exceeded');
    });
  await phone.scanToken(zone.tagToken);

  const statuses = [];
  while (statuses.length < 4) {
    await phone.reconnect();
    statuses.push(...phone.listStatuses());
  }

  expect(statuses).toEqual(['waiting', 'waiting', 'waiting', 'sent']);
  expect(await readCollection('scans')).toHaveLength(1);
});

test.each([
  ['revokeMemberAccess', {}],
  ['setMemberDisabled', { disabled: true }],
])(
  'a scan waiting at %s uploads only when the same member signs in again',
  async (name, request) => {
    const { phone, manager, member, site, zone } = await createPhoneFixture();
    await phone.scanToken(zone.tagToken);
    await manager.callFunction(name, { memberId: member.id, ...request });
    await phone.reconnect();

    const otherMember = await createMember(manager, [site.id]);
    phone.callFunction = otherMember.callFunction;
    // The first member's queue attempts once more, now with the other member's ID token.
    await phone.reconnect();
    await phone.launchApp(otherMember.id);
    expect(await readCollection('scans')).toEqual([]);

    await manager.callFunction('setMemberDisabled', { memberId: member.id, disabled: false });
    phone.callFunction = (await signInMember(manager, member.id)).callFunction;
    await phone.launchApp(member.id);

    expect(await readCollection('scans')).toMatchObject([{ memberId: member.id, valid: true }]);
  },
);

test('an issue whose second photo fails stays queued, then arrives whole with one push', async () => {
  const { phone, manager, zone } = await createPhoneFixture();
  await registerPushToken(manager);
  for (const color of ['red', 'blue']) phone.photos.set(color, await createBase64Image(color));
  await phone.reportIssue({ zone: { ...LOBBY, id: zone.id }, photoNames: ['red', 'blue'] });
  const { put } = dependencies.mediaStore;
  jest
    .spyOn(dependencies.mediaStore, 'put')
    .mockImplementationOnce(put)
    .mockRejectedValueOnce(new Error('unavailable'));
  await phone.reconnect();
  expect(phone.listStatuses()).toEqual(['waiting']);

  await phone.launchApp();

  expect(await readCollection('issues')).toMatchObject([{ photoKeys: { length: 2 } }]);
  expect(getPushMessages()).toHaveLength(1);
});

const SIMULATION_SEED = 2027;
const SIMULATION_TIMEOUT_MS = 600_000;

function sampleValues(weightsByValue, count) {
  const choices = Object.entries(weightsByValue).map(([value, weight]) => ({
    arbitrary: fc.constant(value),
    weight,
  }));
  return fc.sample(fc.oneof(...choices), { seed: SIMULATION_SEED, numRuns: count });
}

test(
  '1,000 scans under random faults end as exactly 1,000 records',
  async () => {
    const { phone, member, zone } = await createPhoneFixture();
    const callFaults = sampleValues(
      { none: 12, disconnect: 2, timeout: 2, lostResponse: 2, restart: 1 },
      10_000,
    );
    const phoneEvents = sampleValues({ none: 14, disconnect: 2, reconnect: 3, restart: 1 }, 1_000);
    const serverCalls = [];
    let settledCallCount = 0;
    let submissionCount = 0;

    phone.callFunction = async (name, request) => {
      const fault = callFaults.pop();
      if (fault === 'disconnect') throw createCallError('internal');
      serverCalls.push(member.callFunction(name, request));
      submissionCount += request.scans?.length ?? 1;
      // The client's timeout does not abort the request, which races with its own retry.
      if (fault === 'timeout') throw createCallError('deadline-exceeded');
      const verdict = await serverCalls.at(-1);
      if (fault === 'lostResponse') throw createCallError('internal');
      if (fault === 'restart') void phone.launchApp();
      return verdict;
    };

    async function simulateMinute() {
      await phone.advanceTime(60_000);
      while (settledCallCount < serverCalls.length) {
        await serverCalls[settledCallCount++];
        await phone.advanceTime(0);
      }
    }

    const expectedTimesById = {};
    for (const phoneEvent of phoneEvents) {
      const { scanId } = await phone.scanToken(zone.tagToken);
      expectedTimesById[scanId] = new Date(phone.timeMs);
      if (phoneEvent === 'disconnect') phone.isOnline = false;
      if (phoneEvent === 'reconnect') void phone.reconnect();
      if (phoneEvent === 'restart') void phone.launchApp();
      await simulateMinute();
    }
    void phone.reconnect();
    while (phone.listStatuses().includes('waiting')) await simulateMinute();

    const scans = await readCollection('scans');
    expect(submissionCount).toBeGreaterThan(1_000);
    expect(scans.filter((scan) => scan.valid)).toHaveLength(1_000);
    expect(Object.fromEntries(scans.map((scan) => [scan.id, scan.scannedAt]))).toEqual(
      expectedTimesById,
    );
  },
  SIMULATION_TIMEOUT_MS,
);
