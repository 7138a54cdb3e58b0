export type CancelTimer = () => void;

export interface Clock {
  getTimeMs: () => number;
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
