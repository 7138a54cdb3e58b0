import { CALLABLE_TIMEOUT_SECONDS, type Scan } from '@tidystamp/domain';
import { debounce } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import type { Subscription } from '../subscription';
import type { LogSource } from './logSource';
import { addArrivals, addPage, createLogState, type LogState } from './logState';

const LISTENER_LIMIT = 20;
/** A log that missed this many scans restarts from its first page. */
const BACKFILL_LIMIT = 500;
const BACKFILL_INTERVAL_MS = 2_000;
/** `receivedAt` is the start of `submitScan`, so a commit can trail it by the function's timeout. */
const MAX_COMMIT_DELAY_MS = CALLABLE_TIMEOUT_SECONDS * 1_000;

/** Outlives a subscription, so that a replacement listener continues with the loaded pages. */
export interface LogStore {
  getState: () => LogState | undefined;
  setState: (state: LogState) => void;
}

/** Every scan received before the result was committed when `latestScans` was read. */
function getCheckpointMs([newestScan]: Scan[]): number {
  return newestScan ? newestScan.receivedAt.getTime() - MAX_COMMIT_DELAY_MS : 0;
}

/** Whether the listener's limit may have cut off a scan received since `checkpointMs`. */
function hasOverflowed(latestScans: Scan[], checkpointMs: number): boolean {
  const scanAtLimit = latestScans[LISTENER_LIMIT - 1];
  return scanAtLimit !== undefined && scanAtLimit.receivedAt.getTime() >= checkpointMs;
}

function addLatestScans(state: LogState, latestScans: Scan[]): LogState {
  const checkpointMs = hasOverflowed(latestScans, state.checkpointMs)
    ? state.checkpointMs
    : getCheckpointMs(latestScans);
  return addArrivals(state, latestScans, checkpointMs);
}

/** Reads the scans missing since the stored checkpoint, or else the first page. */
async function fetchBackfill(
  source: LogSource,
  store: LogStore,
  checkpointMs: number,
): Promise<(state: LogState | undefined) => LogState | undefined> {
  const storedState = store.getState();
  if (storedState) {
    const receivedSince = new Date(storedState.checkpointMs);
    const scans = await source.fetchReceivedSince(receivedSince, BACKFILL_LIMIT);
    if (scans.length < BACKFILL_LIMIT) {
      return (state) => state && addArrivals(state, scans, checkpointMs);
    }
  }
  const firstPage = await source.fetchPage(null);
  return () => createLogState(firstPage, checkpointMs);
}

/**
 * Keeps `store` complete with one bounded listener. The first page is read after the listener's
 * first snapshot, so no scan falls between the two. Only server times are compared.
 */
export function subscribeToLog(source: LogSource, store: LogStore): Subscription<LogState> {
  return (onData, onError) => {
    let latestScans: Scan[] = [];
    let isStopped = false;
    let isBackfillRunning = false;
    let isBackfillRequested = false;

    function publishState(state: LogState | undefined): void {
      if (isStopped || !state) return;
      const nextState = addLatestScans(state, latestScans);
      store.setState(nextState);
      onData(nextState);
    }

    async function runBackfills(): Promise<void> {
      isBackfillRunning = true;
      while (isBackfillRequested && !isStopped) {
        isBackfillRequested = false;
        const applyBackfill = await fetchBackfill(source, store, getCheckpointMs(latestScans));
        publishState(applyBackfill(store.getState()));
        await delay(BACKFILL_INTERVAL_MS);
      }
      isBackfillRunning = false;
    }

    function requestBackfill(): void {
      isBackfillRequested = true;
      if (isBackfillRunning) return;
      runBackfills().catch((error: Error) => {
        if (!isStopped) onError(error);
      });
    }

    // A slow commit that sorts below the listener's limit causes no snapshot.
    const requestDelayedBackfill = debounce(requestBackfill, MAX_COMMIT_DELAY_MS);

    const stopListener = source.subscribeToLatest(LISTENER_LIMIT)((scans) => {
      latestScans = scans;
      const state = store.getState();
      publishState(state);
      if (!state || hasOverflowed(scans, state.checkpointMs)) requestBackfill();
      if (hasOverflowed(scans, getCheckpointMs(scans))) requestDelayedBackfill();
    }, onError);

    return () => {
      isStopped = true;
      requestDelayedBackfill.cancel();
      stopListener();
    };
  };
}

export async function loadNextLogPage(source: LogSource, store: LogStore): Promise<void> {
  const cursor = store.getState()?.cursor;
  if (!cursor) return;
  const page = await source.fetchPage(cursor);
  // The cursor differs when the log restarted or another request added this page first.
  const state = store.getState();
  if (state?.cursor === cursor) store.setState(addPage(state, page));
}
