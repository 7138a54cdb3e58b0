import { without } from 'es-toolkit';
import { allowAnyCaller } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { updateOptimistically } from '../database/writes';

/** Needs no sign-in, so that a phone that signed out offline can send it later. */
export const unregisterPushToken = defineCallable(
  'unregisterPushToken',
  allowAnyCaller,
  async ({ pushToken }, { database }) => {
    const owners = await database.users.where('pushTokens', 'array-contains', pushToken).get();
    await updateOptimistically(database, owners.docs, ({ pushTokens }) => ({
      pushTokens: without(pushTokens, pushToken),
    }));
  },
);
