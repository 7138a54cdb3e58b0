import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  sortByName,
  type CallableRequest,
  type CallableResponse,
  type PendingSupervisorInvite,
  type User,
} from '@tidystamp/domain';
import { subscribeToRecords } from '../../services/scopedQueries';
import { mapSubscription } from '../../services/subscription';
import { useAccount } from '../account/useAccount';
import { useCallable } from '../queries/useCallable';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useDependencies } from '../useDependencies';

const INVITES_QUERY_KEY = ['supervisorInvites'];

export function useSupervisors(): UseQueryResult<User[]> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['supervisors'],
    createSubscription: () =>
      mapSubscription(subscribeToRecords(scope, { collectionName: 'users' }), (users) =>
        sortByName(users.filter((user) => user.role === 'supervisor')),
      ),
  });
}

/** Invites have no listener, so an accepted one is recognized by its supervisor's email. */
export function usePendingInvites(): UseQueryResult<PendingSupervisorInvite[]> {
  const { callFunction } = useDependencies().firebaseClient;
  const supervisorEmails = useSupervisors().data?.map((supervisor) => supervisor.email);
  return useQuery({
    queryKey: INVITES_QUERY_KEY,
    queryFn: () => callFunction('listSupervisorInvites', {}),
    select: ({ invites }) => invites.filter((invite) => !supervisorEmails?.includes(invite.email)),
  });
}

type InviteCallableName = 'inviteSupervisor' | 'cancelSupervisorInvite' | 'removeSupervisor';

/** A callable that changes the pending invites, and so refetches them. */
export function useInviteMutation<Name extends InviteCallableName>(
  name: Name,
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const queryClient = useQueryClient();
  return useCallable(
    name,
    () => void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  );
}
