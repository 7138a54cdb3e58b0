import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../testSupport/advanceTime';
import { useLiveQuery } from './useLiveQuery';

beforeEach(() => jest.useFakeTimers());

function createFixture() {
  const client = new QueryClient();
  // As in the app, the client keeps following the connection after an observer unmounts.
  client.mount();
  const listeners = [];
  const startListener = (onData, onError) => {
    const listener = { onData, onError, stopListener: jest.fn() };
    listeners.push(listener);
    return listener.stopListener;
  };
  return {
    client,
    listeners,
    renderObserver: () =>
      renderHook(
        () => useLiveQuery({ queryKey: ['sites'], createSubscription: () => startListener }).data,
        { wrapper: (props) => <QueryClientProvider client={client} {...props} /> },
      ),
    emitData: async (data) => {
      listeners.at(-1).onData(data);
      await advanceTime();
    },
    emitError: async () => {
      listeners.at(-1).onError(new Error('listener failed'));
      await advanceTime();
    },
  };
}

test('returns the latest data of the listener', async () => {
  const { renderObserver, emitData } = createFixture();
  const { result } = renderObserver();

  await emitData('first');
  await emitData('second');

  expect(result.current).toBe('second');
});

test('two observers share one listener', async () => {
  const { renderObserver, emitData, listeners } = createFixture();
  renderObserver();
  await emitData('first');

  renderObserver();
  await advanceTime();

  expect(listeners).toHaveLength(1);
});

test('stops the listener when the last observer unmounts', async () => {
  const { renderObserver, emitData, listeners } = createFixture();
  const { unmount } = renderObserver();
  await emitData('first');

  unmount();

  expect(listeners[0].stopListener).toHaveBeenCalledTimes(1);
});

test.each([[[]], [['cached']]])(
  'listens again after an unmount with the data %j',
  async (emitted) => {
    const { renderObserver, emitData, listeners } = createFixture();
    const { unmount } = renderObserver();
    for (const data of emitted) await emitData(data);
    unmount();

    renderObserver();
    await advanceTime();

    expect(listeners.map((listener) => listener.stopListener.mock.calls.length)).toEqual([1, 0]);
  },
);

test('keeps the data while the listener fails', async () => {
  const { renderObserver, emitData, emitError } = createFixture();
  const { result } = renderObserver();
  await emitData('first');

  await emitError();
  await emitError();

  expect(result.current).toBe('first');
});

test('doubles the delay before each retry of a failing listener', async () => {
  const { renderObserver, emitError, listeners } = createFixture();
  renderObserver();
  await emitError();
  await advanceTime(1_000);
  await emitError();

  await advanceTime(1_999);
  const countBeforeDelay = listeners.length;
  await advanceTime(1);

  expect([countBeforeDelay, listeners.length]).toEqual([2, 3]);
});

test('replaces the listener when the app returns to the foreground', async () => {
  const { renderObserver, emitData, listeners } = createFixture();
  renderObserver();
  await emitData('first');

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime();

  expect(listeners.map((listener) => listener.stopListener.mock.calls.length)).toEqual([1, 0]);
});

test('starts no listener on reconnecting for an observer that unmounted offline', async () => {
  const { client, renderObserver, listeners } = createFixture();
  client.setQueryData(['sites'], 'restored');
  onlineManager.setOnline(false);
  renderObserver().unmount();

  onlineManager.setOnline(true);
  await advanceTime();

  expect(listeners).toEqual([]);
});
