import { collection, getCountFromServer, getDocs, query, where } from 'firebase/firestore';
import {
  ASSIGNED_SITE_IDS,
  getFirestoreAs,
  getOutcome,
  SITE_COLLECTIONS,
} from '../support/backend/rulesEnvironment';

const THIRTY_SITE_IDS = ASSIGNED_SITE_IDS.slice(0, 30);
const MIXED_SITE_IDS = ['site-0', 'other-site'];
const ALLOWED = { list: 'allowed', count: 'allowed' };
const DENIED = { list: 'permission-denied', count: 'permission-denied' };

async function queryAs(actorName, collectionName, ...filters) {
  const records = query(
    collection(getFirestoreAs(actorName), collectionName),
    where('orgId', '==', 'org'),
    ...filters,
  );
  return {
    list: await getOutcome(getDocs(records)),
    count: await getOutcome(getCountFromServer(records)),
  };
}

describe.each([
  ...SITE_COLLECTIONS.map((name) => [name, 'siteId', 'in']),
  ['members', 'siteIds', 'array-contains-any'],
])('%s', (collectionName, fieldName, operator) => {
  test('a supervisor queries thirty assigned sites at once', async () => {
    expect(
      await queryAs(
        'assignedSupervisor',
        collectionName,
        where(fieldName, operator, THIRTY_SITE_IDS),
      ),
    ).toEqual(ALLOWED);
  });

  test('a supervisor cannot include an unassigned site', async () => {
    expect(
      await queryAs(
        'assignedSupervisor',
        collectionName,
        where(fieldName, operator, MIXED_SITE_IDS),
      ),
    ).toEqual(DENIED);
  });

  test('only a manager queries the whole organization', async () => {
    expect(await queryAs('manager', collectionName)).toEqual(ALLOWED);
    expect(await queryAs('assignedSupervisor', collectionName)).toEqual(DENIED);
  });
});

test("a supervisor queries one assigned site's members", async () => {
  expect(
    await queryAs('assignedSupervisor', 'members', where('siteIds', 'array-contains', 'site-0')),
  ).toEqual(ALLOWED);
});

test("a supervisor queries one member's scans only within assigned sites", async () => {
  const memberFilter = where('memberId', '==', 'record');

  expect(
    await queryAs(
      'assignedSupervisor',
      'scans',
      memberFilter,
      where('siteId', 'in', THIRTY_SITE_IDS),
    ),
  ).toEqual(ALLOWED);
  expect(await queryAs('assignedSupervisor', 'scans', memberFilter)).toEqual(DENIED);
});

test.each([
  ['manager', 'allowed'],
  ['assignedSupervisor', 'permission-denied'],
])('reading a scan that belongs to no site as %s is %s', async (actorName, expectedOutcome) => {
  expect(await getOutcome(getFirestoreAs(actorName).doc('scans/without-site').get())).toBe(
    expectedOutcome,
  );
});
