import {
  AUTH_UIDS,
  getFirestoreAs,
  getOutcome,
  SERVER_COLLECTIONS,
  SITE_COLLECTIONS,
} from '../support/backend/rulesEnvironment';

const SITE_READERS = ['manager', 'assignedSupervisor'];
const ORGANIZATION_FILTER = ['orgId', '==', 'org'];
const SITE_FILTERS = [ORGANIZATION_FILTER, ['siteId', '==', 'site-0']];

const COLLECTIONS = [
  {
    name: 'organizations',
    id: 'org',
    filters: [],
    readers: [...SITE_READERS, 'unassignedSupervisor'],
    listers: [],
  },
  { name: 'users', filters: [ORGANIZATION_FILTER], readers: ['manager'] },
  {
    name: 'members',
    filters: [ORGANIZATION_FILTER, ['siteIds', 'array-contains-any', ['site-0']]],
    readers: SITE_READERS,
  },
  ...SITE_COLLECTIONS.map((name) => ({ name, filters: SITE_FILTERS, readers: SITE_READERS })),
  ...SERVER_COLLECTIONS.map((name) => ({ name, filters: SITE_FILTERS, readers: [] })),
];

describe.each(COLLECTIONS)(
  '$name',
  ({ name, id = 'record', filters, readers, listers = readers }) => {
    test.each(Object.keys(AUTH_UIDS))('grants %s only its operations', async (actorName) => {
      const collection = getFirestoreAs(actorName).collection(name);
      const query = filters.reduce(
        (partialQuery, filter) => partialQuery.where(...filter),
        collection,
      );
      const record = { orgId: 'org', siteId: 'site-0', ownerUserId: actorName, status: 'done' };

      expect({
        get: await getOutcome(collection.doc(id).get()),
        list: await getOutcome(query.get()),
        listUnfiltered: await getOutcome(collection.get()),
        create: await getOutcome(collection.doc('new-record').set(record)),
        update: await getOutcome(collection.doc(id).update(record)),
        delete: await getOutcome(collection.doc(id).delete()),
      }).toEqual({
        get: readers.includes(actorName) ? 'allowed' : 'permission-denied',
        list: listers.includes(actorName) ? 'allowed' : 'permission-denied',
        listUnfiltered: 'permission-denied',
        create: 'permission-denied',
        update: 'permission-denied',
        delete: 'permission-denied',
      });
    });
  },
);
