import { noop } from 'es-toolkit';
import {
  buildScheduleRequest,
  createScheduleFixture,
  createSite,
  createSupervisor,
  createZone,
  createNumberedZones,
  registerPushToken,
} from '../support/backend/fixtures';
import { listMail } from '../support/backend/mailInbox';
import {
  getTestTime,
  database,
  dependencies,
  getPushMessages,
  logger,
  readRecord,
  readSlots,
  runSlotJobAt,
} from '../support/backend/testBackend';

let manager, site, zone, schedule, pushToken;

beforeEach(async () => {
  ({ manager, site, zone, schedule, pushToken } = await createScheduleFixture());
});

function listPushesTo(token) {
  return getPushMessages().filter(({ tokens }) => tokens.includes(token));
}

async function createSecondScheduledSite() {
  const secondZone = await createZone(manager, await createSite(manager, { name: 'Tower' }));
  await manager.callFunction('saveSchedule', buildScheduleRequest(secondZone));
}

/** Replaces the PushSender's behavior for the manager's token only. */
function stubManagerPush(sendToManager) {
  const { send } = dependencies.pushSender;
  dependencies.pushSender.send = (tokens, ...content) =>
    tokens.includes(pushToken) ? sendToManager() : send(tokens, ...content);
}

describe('pushes', () => {
  test("groups forty missed zones into one push per recipient, in the recipient's language", async () => {
    const supervisorToken = await registerPushToken(
      await createSupervisor(manager, [site.id], 'es'),
    );
    await manager.callFunction('saveSchedule', {
      ...schedule,
      zoneIds: await createNumberedZones(manager, site, 40),
    });

    await runSlotJobAt(getTestTime('12:26'));

    expect(listPushesTo(pushToken)).toEqual([
      {
        tokens: [pushToken],
        title: '40 missed cleanings at Gym North',
        body: 'Room 1, Room 2, Room 3, and 37 more zones',
        data: { type: 'missed', siteId: site.id },
      },
    ]);
    expect(listPushesTo(supervisorToken)).toMatchObject([
      {
        title: '40 limpiezas no realizadas en Gym North',
        body: 'Room 1, Room 2, Room 3 y 37 zonas más',
      },
    ]);
  });

  test('sends one push per site', async () => {
    await createSecondScheduledSite();

    await runSlotJobAt(getTestTime('12:26'));

    expect(getPushMessages()).toHaveLength(2);
  });

  test('sends no email beside a delivered push', async () => {
    await runSlotJobAt(getTestTime('12:26'));

    expect(listPushesTo(pushToken)).toHaveLength(1);
    expect(await listMail(manager.email)).toEqual([]);
  });

  test('names a zone as it is called when the slot is missed', async () => {
    await manager.callFunction('saveZone', { ...zone, zoneId: zone.id, name: 'Reception' });

    await runSlotJobAt(getTestTime('12:26'));

    expect(getPushMessages()[0].body).toMatch(/^Reception/);
  });

  test('sends nothing to an unassigned supervisor', async () => {
    const supervisor = await createSupervisor(manager, []);
    const supervisorToken = await registerPushToken(supervisor);

    await runSlotJobAt(getTestTime('12:26'));

    expect(listPushesTo(pushToken)).toHaveLength(1);
    expect(listPushesTo(supervisorToken)).toEqual([]);
    expect(await listMail(supervisor.email)).toMatchObject([
      { subject: 'Join Brightway on Tidystamp' },
    ]);
  });

  test('sends nothing to a user with alerts off', async () => {
    await database.users.doc(manager.id).update({ pushEnabled: false });

    await runSlotJobAt(getTestTime('12:26'));

    expect(getPushMessages()).toEqual([]);
    expect(await listMail(manager.email)).toEqual([]);
    expect((await readSlots())[0]).toMatchObject({ notifiedAt: getTestTime('12:26') });
  });
});

describe('email fallback', () => {
  test.each([
    ['throws', () => Promise.reject(new Error('Injected push failure'))],
    ['hangs', () => new Promise(noop)],
  ])(
    'a PushSender that %s is logged, and leaves the alert open and one email',
    async (_description, sendToManager) => {
      stubManagerPush(sendToManager);

      await runSlotJobAt(getTestTime('12:26'));
      await runSlotJobAt(getTestTime('12:31'));

      expect(logger.warn).toHaveBeenCalledWith(
        expect.stringContaining(manager.id),
        expect.anything(),
      );
      expect((await readSlots())[0]).toMatchObject({ status: 'missed', acknowledgedBy: null });
      expect(await listMail(manager.email)).toMatchObject([
        { subject: 'Missed cleaning at Gym North' },
      ]);
    },
  );

  test('a pending push delays no other recipient', async () => {
    await registerPushToken(await createSupervisor(manager, [site.id]));
    // Neither push resolves until both have started, so sequential sends would time out.
    const pendingResolvers = [];
    dependencies.pushSender.send = () =>
      new Promise((resolve) => {
        pendingResolvers.push(resolve);
        if (pendingResolvers.length < 2) return;
        for (const resolvePush of pendingResolvers) resolvePush({ rejectedTokens: [] });
      });

    await runSlotJobAt(getTestTime('12:26'));

    expect(pendingResolvers).toHaveLength(2);
    expect(logger.warn).not.toHaveBeenCalled();
  });

  test('a rejected token is removed and counts as a failure', async () => {
    stubManagerPush(async () => ({ rejectedTokens: [pushToken] }));

    await runSlotJobAt(getTestTime('12:26'));

    expect(await readRecord('users', manager.id)).toMatchObject({ pushTokens: [] });
    expect(await listMail(manager.email)).toHaveLength(1);
  });

  test('a recipient with no token gets one email for all sites', async () => {
    await manager.callFunction('unregisterPushToken', { pushToken });
    await createSecondScheduledSite();

    await runSlotJobAt(getTestTime('12:26'));

    expect(await listMail(manager.email)).toMatchObject([
      { subject: '2 missed cleanings at 2 sites', text: expect.stringContaining('Tower\nLobby') },
    ]);
  });
});

describe('an alert that reached nobody', () => {
  let mailSpy;

  beforeEach(async () => {
    await manager.callFunction('unregisterPushToken', { pushToken });
    mailSpy = jest
      .spyOn(dependencies.mailSender, 'send')
      .mockRejectedValue(new Error('Injected SMTP failure'));
    await runSlotJobAt(getTestTime('12:26'));
  });

  test('is sent by the next run', async () => {
    mailSpy.mockRestore();

    await runSlotJobAt(getTestTime('12:31'));

    expect(await listMail(manager.email)).toHaveLength(1);
  });

  test('is no longer retried after 24 hours', async () => {
    await runSlotJobAt(getTestTime('12:26', 1));

    expect((await readSlots())[0]).toMatchObject({ notifiedAt: getTestTime('12:26', 1) });
  });
});
