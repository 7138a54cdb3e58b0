const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs a script's main function with a signal that aborts on Ctrl-C or termination, so that it can
 * stop its child processes. A failure is printed without a stack trace.
 */
export function runUntilInterrupted(runScript: (signal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  runScript(controller.signal).catch((error: Error) => {
    if (!controller.signal.aborted) console.error(error.message);
    process.exitCode = controller.signal.aborted ? INTERRUPTED_EXIT_CODE : 1;
  });
}
