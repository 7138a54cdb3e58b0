import { reportError } from '@tidystamp/client';
import { useEffect } from 'react';
import { useDependencies } from '../useDependencies';

/** Deletes the labels and reports on the device whenever nobody is signed in. */
export function useSharedFileCleanup(authUid: string | null | undefined): void {
  const { documents } = useDependencies().deviceAdapters;
  useEffect(() => {
    if (authUid !== null) return;
    try {
      documents.deleteSharedFiles();
    } catch (error) {
      reportError(error);
    }
  }, [authUid, documents]);
}
