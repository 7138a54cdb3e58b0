import { addSeconds } from 'date-fns/addSeconds';
import { catchWriteConflict } from '../database/writes';
import type { InvocationContext } from '../dependencies';

/** Skips `runTask` while another process holds the lease. A crashed process's lease expires. */
export async function runWithLease(
  { id, durationSeconds }: { id: string; durationSeconds: number },
  { database, now }: InvocationContext,
  runTask: () => Promise<void>,
): Promise<void> {
  const leaseReference = database.leases.doc(id);
  const leaseSnapshot = await leaseReference.get();
  const storedLease = leaseSnapshot.data();
  if (storedLease && storedLease.expiresAt > now) return;

  const lease = { id, expiresAt: addSeconds(now, durationSeconds) };
  const acquisition = await catchWriteConflict(
    storedLease
      ? leaseReference.update(lease, { lastUpdateTime: leaseSnapshot.updateTime })
      : leaseReference.create(lease),
  );
  if (!acquisition) return;

  try {
    await runTask();
  } finally {
    await catchWriteConflict(leaseReference.delete({ lastUpdateTime: acquisition.writeTime }));
  }
}
