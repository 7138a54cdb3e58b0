/**
 * Receives the finished fraction of a task, from 0 to 1. The task awaits the result, so the
 * callback can yield to the event loop, or cancel the task by rejecting.
 */
export type ProgressCallback = (fraction: number) => Promise<void>;
