import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CallableName, CallableRequest, CallableResponse } from '@tidystamp/domain';
import { useDependencies } from '../useDependencies';

/** A callable as a mutation. Live queries pick up its writes; `onSettled` can refetch other data. */
export function useCallable<Name extends CallableName>(
  name: Name,
  onSettled?: () => void,
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const { callFunction } = useDependencies().firebaseClient;
  return useMutation({ mutationFn: (request) => callFunction(name, request), onSettled });
}
