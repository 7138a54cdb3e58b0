import type { CallableName, CallableRequest, CallableResponse } from '@tidystamp/domain';
import type { Dependencies, InvocationContext } from '../dependencies';
import type { AuthData, Authenticate } from './authentication';
import { parseRequest } from './parseRequest';

export interface CallContext<Caller> extends InvocationContext {
  caller: Caller;
}

export type CallableHandler<Name extends CallableName> = (
  call: { auth?: AuthData; data: unknown },
  dependencies: Dependencies,
) => Promise<CallableResponse<Name>>;

/** Authenticates the caller and validates the request before `handleRequest` runs. */
export function defineCallable<Name extends CallableName, Caller>(
  name: Name,
  authenticate: Authenticate<Caller>,
  handleRequest: (
    request: CallableRequest<Name>,
    context: CallContext<Caller>,
  ) => Promise<CallableResponse<Name>>,
): CallableHandler<Name> {
  return async (call, dependencies) => {
    const now = dependencies.getCurrentTime();
    const caller = await authenticate(call.auth, dependencies.database);
    return handleRequest(parseRequest(name, call.data), { ...dependencies, now, caller });
  };
}
