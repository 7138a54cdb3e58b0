import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { reauthenticateUser } from '../../services/authentication';
import { useDependencies } from '../useDependencies';

const mutationKey = ['deleteAccount'];

/** Returns a function that confirms the password, deletes the account and signs out. */
export function useDeleteAccount(): (password: string) => Promise<void> {
  const { auth, callFunction } = useDependencies().firebaseClient;
  return useMutation({
    mutationKey,
    mutationFn: async (password: string) => {
      await reauthenticateUser(auth, password);
      await callFunction('deleteAccount', {});
      await auth.signOut();
    },
  }).mutateAsync;
}

/** Ignores changes of `record` while this device deletes the account, which would unmount its form. */
export function useRecordBeforeDeletion<RecordType>(record: RecordType): RecordType {
  const isDeleting = useIsMutating({ mutationKey }) > 0;
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (isDeleting) return retainedRecord;
  if (record !== retainedRecord) setRetainedRecord(record);
  return record;
}
