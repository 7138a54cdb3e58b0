import type { ServerResponse } from 'node:http';

/**
 * With `--inspect-functions`, the emulator sends a function's name over IPC and its request over
 * HTTP. On a reused connection the request can arrive first, and the previous function then runs.
 */
export function disableKeepAlive<Handler extends (...parameters: never[]) => unknown>(
  handler: Handler,
): Handler {
  return new Proxy(handler, {
    apply(target, thisValue, [request, response]: [unknown, ServerResponse]) {
      response.setHeader('Connection', 'close');
      return Reflect.apply(target, thisValue, [request, response]);
    },
  });
}
