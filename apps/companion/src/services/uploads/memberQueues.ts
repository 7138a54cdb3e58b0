import { focusManager, onlineManager } from '@tanstack/react-query';
import { reportError } from '@tidystamp/client';
import { onIdTokenChanged, type Auth } from 'firebase/auth';
import type { Dependencies } from '../../dependencies';
import { createMemberCaller, getSignedInMemberId } from '../session';
import { systemClock } from './clock';
import { createUploadQueue, type UploadQueue } from './uploadQueue';

/** The screens and the background task share one queue for each member. */
const queuesByMemberId = new Map<string, UploadQueue>();

export function getUploadQueue(
  { firebaseClient, deviceAdapters }: Dependencies,
  memberId: string,
): UploadQueue {
  const queue =
    queuesByMemberId.get(memberId) ??
    createUploadQueue({
      memberId,
      storage: deviceAdapters.uploadStorage,
      photoStore: deviceAdapters.photoStore,
      callFunction: createMemberCaller(firebaseClient),
      clock: systemClock,
      canUpload: () =>
        onlineManager.isOnline() && getSignedInMemberId(firebaseClient.auth) === memberId,
      reportError,
    });
  queuesByMemberId.set(memberId, queue);
  return queue;
}

/** Sends now, and on each sign-in, reconnection and return to the foreground, until stopped. */
export function startAutomaticUploads(queue: UploadQueue, auth: Auth): () => void {
  function sendIfReady(isReady: boolean): void {
    if (isReady) void queue.sendWaitingItems();
  }

  void queue.sendWaitingItems();
  const subscriptions = [
    onIdTokenChanged(auth, (user) => sendIfReady(user !== null)),
    onlineManager.subscribe(sendIfReady),
    focusManager.subscribe(sendIfReady),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** The background task's work. It needs no rendered app. */
export async function uploadInBackground(dependencies: Dependencies): Promise<void> {
  const { auth } = dependencies.firebaseClient;
  await auth.authStateReady();
  const memberId = getSignedInMemberId(auth);
  if (memberId !== null) await getUploadQueue(dependencies, memberId).sendWaitingItems();
}
