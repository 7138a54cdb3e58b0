import { debounce } from 'es-toolkit/function';
import { create } from 'zustand';

/** A listener reports cached data for a moment whenever it reconnects. */
const UNREACHABLE_DELAY_MS = 2_000;

/** Whether Firestore answers, which a phone's "connected" state does not guarantee. */
export const useConnectionStore = create(() => ({ isServerReachable: true }));

const markUnreachable = debounce(
  () => useConnectionStore.setState({ isServerReachable: false }),
  UNREACHABLE_DELAY_MS,
);

export function setServerReachability(isServerReachable: boolean): void {
  if (isServerReachable) {
    markUnreachable.cancel();
    useConnectionStore.setState({ isServerReachable });
  } else {
    markUnreachable();
  }
}
