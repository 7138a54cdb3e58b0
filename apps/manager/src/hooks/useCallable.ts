import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CallableName, CallableRequest, CallableResponse } from '@tidystamp/domain';
import { useDependencies } from './useDependencies';

/** A callable as a mutation. Live queries pick up its writes, so it invalidates nothing. */
export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const { callFunction } = useDependencies().firebaseClient;
  return useMutation({ mutationFn: (request) => callFunction(name, request) });
}
