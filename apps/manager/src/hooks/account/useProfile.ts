import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { renameOrganization, updateProfile, type ProfileChanges } from '../../services/profile';
import { useAccount } from './useAccount';

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileChanges> {
  const { user, scope } = useAccount();
  return useMutation({ mutationFn: (changes) => updateProfile(scope.app, user.id, changes) });
}

export function useRenameOrganization(): UseMutationResult<void, Error, string> {
  const { scope } = useAccount();
  return useMutation({ mutationFn: (name) => renameOrganization(scope.app, scope.orgId, name) });
}
