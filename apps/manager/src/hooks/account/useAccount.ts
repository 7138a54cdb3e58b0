import type { User } from '@tidystamp/domain';
import { createContext, use } from 'react';
import type { DataScope } from '../../services/scopedQueries';
import { useDependencies } from '../useDependencies';

export const UserContext = createContext<User | null>(null);

interface Account {
  user: User;
  isManager: boolean;
  /** What the user may read. Every service that queries Firestore takes it. */
  scope: DataScope;
}

export function useAccount(): Account {
  const { app } = useDependencies().firebaseClient;
  const user = use(UserContext);
  if (!user) throw new Error('useAccount requires a UserContext ancestor');

  const isManager = user.role === 'manager';
  return {
    user,
    isManager,
    scope: { app, orgId: user.orgId, siteIds: isManager ? null : user.siteIds },
  };
}
