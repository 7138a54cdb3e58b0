import type { User } from '@tidystamp/domain';
import type { CallContext } from '../callables/defineCallable';
import { getOwnedRecords } from '../database/reads';

/** Returns the distinct ids. Archived sites are accepted, since their history stays readable. */
export async function validateSiteIds(
  siteIds: readonly string[],
  { database, caller }: CallContext<User>,
): Promise<string[]> {
  const sites = await getOwnedRecords(database.sites, siteIds, caller.orgId);
  return sites.map(({ id }) => id);
}
