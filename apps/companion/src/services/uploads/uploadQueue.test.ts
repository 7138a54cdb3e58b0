import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import {
  createCallError,
  createFakeServer,
  createTestPhone,
  VALID_VERDICT,
} from '../../testSupport/createTestPhone';

/** An offline phone with one waiting scan for each token, a second apart. */
async function createBacklog(tagTokens) {
  const phone = createTestPhone({ callFunction: jest.fn(createFakeServer()) });
  phone.isOnline = false;
  for (const tagToken of tagTokens) {
    await phone.scanToken(tagToken);
    await phone.advanceTime(1_000);
  }
  return phone;
}

/** The tokens or the text that each request carried. */
function listRequests(phone) {
  return phone.callFunction.mock.calls.map(([, request]) =>
    (request.scans ?? [request]).map(({ tokenScanned, text }) => tokenScanned ?? text),
  );
}

function failToken(phone, failingToken, error) {
  phone.callFunction.mockImplementation(
    createFakeServer(({ tokenScanned }) => {
      if (tokenScanned === failingToken) throw error;
      return VALID_VERDICT;
    }),
  );
}

describe('order', () => {
  test('sends the oldest scan first, and issues after scans', async () => {
    const phone = await createBacklog(['first']);
    await phone.reportIssue({ text: 'issue' });
    await phone.advanceTime(1_000);
    await phone.scanToken('second');

    await phone.reconnect();

    expect(listRequests(phone)).toEqual([['first', 'second'], ['issue']]);
  });

  test('sends a scan while an issue is still uploading', async () => {
    const phone = createTestPhone({
      callFunction: async (name) => (name === 'submitScan' ? VALID_VERDICT : new Promise(() => {})),
    });
    await phone.reportIssue();

    await phone.scanToken('lobby');
    await phone.advanceTime(1_000);

    expect(phone.listStatuses()).toEqual(['waiting', 'sent']);
  });

  test('sends each item once when several triggers coincide', async () => {
    const phone = await createBacklog(['first', 'second']);

    await Promise.all([phone.reconnect(), phone.reconnect(), phone.queue.sendUnsentItems()]);

    expect(listRequests(phone)).toEqual([['first', 'second']]);
  });
});

describe('a backlog', () => {
  test('is sent in requests of at most 100 scans', async () => {
    const phone = await createBacklog(range(250).map(String));

    await phone.reconnect();

    expect(listRequests(phone).map((tokens) => tokens.length)).toEqual([100, 100, 50]);
  });

  test('restarts from one scan after a failed request, and grows again', async () => {
    const phone = await createBacklog(range(100).map(String));
    phone.callFunction.mockRejectedValueOnce(createCallError('deadline-exceeded'));

    await phone.reconnect();

    expect(listRequests(phone).map((tokens) => tokens.length)).toEqual([100, 1, 4, 16, 64, 15]);
  });

  test('gets a verdict for each scan', async () => {
    const phone = await createBacklog(['first', 'old', 'last']);
    phone.callFunction = createFakeServer(({ tokenScanned }) =>
      tokenScanned === 'old' ? { valid: false, rejectReason: 'stale_code' } : VALID_VERDICT,
    );

    await phone.reconnect();

    expect(phone.listStatuses()).toEqual(['sent', 'rejected', 'sent']);
  });

  test('is sent again when the response lacks a verdict', async () => {
    const phone = await createBacklog(['first', 'second']);
    phone.callFunction.mockResolvedValueOnce({ verdicts: [] });

    await phone.reconnect();

    expect(listRequests(phone)).toEqual([['first', 'second'], ['first'], ['second']]);
  });
});

describe('faults', () => {
  test('drains by itself once a reported connection starts to carry data', async () => {
    const phone = await createBacklog(['first', 'second', 'third']);
    phone.callFunction.mockRejectedValue(createCallError('deadline-exceeded'));
    await phone.reconnect();
    await phone.advanceTime(60 * millisecondsInMinute);
    expect(phone.getState().isRetrying).toBe(true);

    phone.callFunction.mockResolvedValue(VALID_VERDICT);
    await phone.advanceTime(2 * millisecondsInMinute + 1_000);

    expect(phone.listStatuses()).toEqual(['sent', 'sent', 'sent']);
    expect(phone.getState().isRetrying).toBe(false);
  });

  test('doubles the delay between attempts up to two minutes', async () => {
    const phone = await createBacklog(['lobby']);
    phone.callFunction.mockRejectedValue(createCallError('internal'));
    const startMs = phone.timeMs;

    await phone.reconnect();
    await phone.advanceTime(7 * millisecondsInMinute);

    const attemptSeconds = phone.callFunction.mock.calls.map(
      ([, { sentAt }]) => (Date.parse(sentAt) - startMs) / 1_000,
    );
    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
  });

  test.each([
    ['internal', undefined, 'waiting'],
    ['not-found', undefined, 'waiting'],
    ['unauthenticated', 'not_signed_in', 'waiting'],
    ['permission-denied', 'session_revoked', 'waiting'],
    ['permission-denied', 'member_disabled', 'waiting'],
    ['permission-denied', 'member_mismatch', 'waiting'],
    ['invalid-argument', 'invalid_request', 'failed'],
    ['not-found', 'record_not_found', 'failed'],
  ])(
    'keeps an item that always gets %s (%s) as %s, and sends the others',
    async (code, reason, expectedStatus) => {
      const phone = await createBacklog(['first', 'failing', 'last']);
      failToken(phone, 'failing', createCallError(code, reason));

      await phone.reconnect();
      await phone.launchApp();

      expect(phone.listStatuses()).toEqual(['sent', expectedStatus, 'sent']);
    },
  );

  test('attempts a failed item again only on request', async () => {
    const phone = await createBacklog(['lobby']);
    phone.callFunction.mockRejectedValueOnce(
      createCallError('invalid-argument', 'invalid_request'),
    );
    await phone.reconnect();
    await phone.advanceTime(10 * millisecondsInMinute);
    expect(phone.listStatuses()).toEqual(['failed']);

    await phone.queue.sendUnsentItems();

    expect(phone.listStatuses()).toEqual(['sent']);
  });
});

describe('duplicates', () => {
  test('makes one scan of a token that is delivered 20 times in 3 seconds', async () => {
    const phone = await createBacklog([]);

    const deliveries = range(20).map(() => {
      phone.timeMs += 150;
      return phone.scanToken('lobby');
    });
    const results = await Promise.all(deliveries);

    expect(results.filter(({ isDuplicate }) => !isDuplicate)).toHaveLength(1);
    expect(phone.storedValues.size).toBe(1);
  });

  test.each([
    [59_999, true],
    [60_000, false],
  ])('after a restart and %d ms, isDuplicate is %s', async (elapsedMs, isDuplicate) => {
    const phone = await createBacklog([]);
    await phone.scanToken('lobby');
    await phone.advanceTime(elapsedMs);

    void phone.launchApp();

    expect(await phone.scanToken('lobby')).toMatchObject({ isDuplicate });
  });
});

describe('history', () => {
  test("deletes a former member's expired history and keeps their unsent scan", async () => {
    const phone = await createBacklog(['valid']);
    await phone.reconnect();
    phone.isOnline = false;
    const { scanId } = await phone.scanToken('offline');
    await phone.advanceTime(8 * millisecondsInDay);

    await phone.launchApp('ana');

    expect([...phone.storedValues.keys()]).toEqual([`upload:rosa:${scanId}`]);
  });

  test("keeps a rejected scan with the server's reason", async () => {
    const phone = await createBacklog(['old']);
    phone.callFunction.mockResolvedValue({ valid: false, rejectReason: 'stale_code' });

    await phone.reconnect();

    expect(phone.getState().items).toMatchObject([
      { status: 'rejected', rejectReason: 'stale_code' },
    ]);
  });

  test.each([
    [6, ['sent', 'failed', 'waiting']],
    [8, ['failed', 'waiting']],
  ])('after %d days holds %j', async (dayCount, expectedStatuses) => {
    const phone = await createBacklog(['valid', 'malformed']);
    failToken(phone, 'malformed', createCallError('invalid-argument', 'invalid_request'));
    await phone.reconnect();
    phone.isOnline = false;
    await phone.scanToken('offline');

    await phone.advanceTime(dayCount * millisecondsInDay);
    await phone.launchApp();

    expect(phone.listStatuses()).toEqual(expectedStatuses);
    expect(phone.storedValues.size).toBe(expectedStatuses.length);
  });
});

describe('photos', () => {
  async function createIssueBacklog(photoNames) {
    const phone = await createBacklog([]);
    phone.photos.set('sink.jpg', 'base64-sink');
    await phone.reportIssue({ photoNames });
    return phone;
  }

  test('are deleted only after the server has the issue', async () => {
    const phone = await createIssueBacklog(['sink.jpg']);
    phone.callFunction.mockRejectedValueOnce(createCallError('unavailable', 'media_unavailable'));
    await phone.reconnect();
    expect(phone.photos.size).toBe(1);

    await phone.advanceTime(3_000);

    expect(phone.photos.size).toBe(0);
  });

  test('are sent without one whose file is gone', async () => {
    const phone = await createIssueBacklog(['missing.jpg', 'sink.jpg']);

    await phone.reconnect();

    expect(phone.callFunction.mock.calls).toMatchObject([
      ['submitIssue', { photos: ['base64-sink'] }],
    ]);
  });
});

describe('draining 200 scans', () => {
  let phone;

  beforeEach(async () => {
    phone = await createBacklog(range(200).map(String));
    jest.clearAllMocks();
  });

  test('takes one storage write each and no read', async () => {
    await phone.reconnect();

    expect(phone.storage.setItem).toHaveBeenCalledTimes(200);
    expect(phone.storage.getAllKeys).not.toHaveBeenCalled();
  });

  test('updates the store twice', async () => {
    const listener = jest.fn();
    phone.queue.store.subscribe(listener);

    await phone.reconnect();

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
