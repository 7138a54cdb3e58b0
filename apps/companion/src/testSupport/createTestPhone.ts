import { minBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createUploadQueue } from '../services/uploads/uploadQueue';

export const LOBBY = {
  id: 'lobby',
  name: 'Lobby',
  type: 'lobby',
  siteId: 'gym',
  siteName: 'Gym North',
  timeZone: 'UTC',
};

/** An error as the Functions SDK throws it. */
export function createCallError(code, reason) {
  return Object.assign(new Error(code), {
    code: `functions/${code}`,
    details: reason && { reason },
  });
}

export const VALID_VERDICT = { valid: true, rejectReason: null };

/** A `callFunction` that answers each item of a request with the result of `judgeItem`. */
export function createFakeServer(judgeItem = () => VALID_VERDICT) {
  const judgeScan = (scan) => ({ clientScanId: scan.clientScanId, ...judgeItem(scan) });
  return async (name, request) =>
    name === 'submitScans' ? { verdicts: request.scans.map(judgeScan) } : judgeItem(request);
}

export function createMemoryStorage(storedValues) {
  return {
    getAllKeys: jest.fn(async () => [...storedValues.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, storedValues.get(key) ?? null])),
    setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
    removeItem: jest.fn(async (key) => void storedValues.delete(key)),
  };
}

/** An upload queue on a phone whose storage, clock and connection the test controls. */
export function createTestPhone({
  callFunction,
  photoStore,
  memberId = 'rosa',
  timeMs = Date.now(),
}) {
  const storedValues = new Map();
  const photos = new Map();
  const storage = createMemoryStorage(storedValues);
  const phone = { storedValues, storage, photos, callFunction, timeMs, isOnline: true };
  let timers;

  /** Like a killed process, the previous queue can no longer write, call or run a timer. */
  phone.launchApp = (signedInMemberId = memberId) => {
    const launchTimers = new Set();
    timers = launchTimers;
    const guardOperation =
      (operation) =>
      (...parameters) =>
        timers === launchTimers ? operation(...parameters) : new Promise(() => {});

    phone.queue = createUploadQueue({
      memberId: signedInMemberId,
      storage: { ...storage, setItem: guardOperation(storage.setItem) },
      callFunction: guardOperation((name, request) => phone.callFunction(name, request)),
      photoStore: photoStore ?? {
        readPhoto: async (name) => photos.get(name) ?? null,
        deletePhoto: async (name) => void photos.delete(name),
      },
      clock: {
        getTimeMs: () => phone.timeMs,
        startTimer(callback, delayMs) {
          const timer = { callback, dueAtMs: phone.timeMs + delayMs };
          launchTimers.add(timer);
          return () => launchTimers.delete(timer);
        },
      },
      canUpload: () => phone.isOnline,
      reportError: () => {},
    });
    return phone.queue.sendWaitingItems();
  };

  /** Runs the timers that fall due, with pending microtasks settled before each. */
  phone.advanceTime = async (durationMs) => {
    const endMs = phone.timeMs + durationMs;
    for (;;) {
      await new Promise((resolve) => setImmediate(resolve));
      const timer = minBy([...timers], ({ dueAtMs }) => dueAtMs);
      if (!timer || timer.dueAtMs > endMs) break;
      timers.delete(timer);
      phone.timeMs = timer.dueAtMs;
      timer.callback();
    }
    phone.timeMs = endMs;
  };

  phone.scanToken = (tagToken) =>
    phone.queue.addScan({
      id: randomUUID(),
      zone: null,
      tagToken,
      tagTokenHash: 'hash',
      method: 'qr',
    });

  phone.reportIssue = (overrides) =>
    phone.queue.addIssue({
      id: randomUUID(),
      zone: LOBBY,
      text: 'Out of soap',
      photoNames: [],
      ...overrides,
    });

  phone.reconnect = () => {
    phone.isOnline = true;
    return phone.queue.sendWaitingItems();
  };

  phone.getState = () => phone.queue.store.getState();
  phone.listStatuses = () => phone.getState().items.map((item) => item.status);

  void phone.launchApp();
  return phone;
}
