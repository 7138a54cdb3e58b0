import { useRef } from 'react';

const REPEAT_INTERVAL_MS = 3_000;

/** A camera reports a code on every frame. This handles one payload at a time, and skips repeats. */
export function usePayloadLatch(
  handlePayload: (payload: string) => Promise<void>,
): (payload: string) => void {
  const latch = useRef({ isBusy: false, payload: '', handledAtMs: 0 });

  return (payload) => {
    const { isBusy, payload: lastPayload, handledAtMs } = latch.current;
    const isRepeat = payload === lastPayload && Date.now() - handledAtMs < REPEAT_INTERVAL_MS;
    if (isBusy || isRepeat) return;

    latch.current = { isBusy: true, payload, handledAtMs: Date.now() };
    void handlePayload(payload).finally(() => {
      latch.current.isBusy = false;
    });
  };
}
