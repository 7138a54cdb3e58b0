import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues, range } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { ROOT_DIRECTORY } from '../../../dev/backend/paths';
import { RULES_TEST_PROJECT_ID } from './emulatorProjects';

// Importing this module loads firestore.rules and one organization's records before the file's tests.

export const SITE_COLLECTIONS = [
  'sites',
  'siteRevisions',
  'zones',
  'scans',
  'schedules',
  'slots',
  'issues',
];
export const SERVER_COLLECTIONS = [
  'tagTokens',
  'invites',
  'emailQuotas',
  'photoUploads',
  'mediaObjects',
  'leases',
];
export const ASSIGNED_SITE_IDS = range(35).map((index) => `site-${index}`);

export const AUTH_UIDS = {
  manager: 'manager',
  assignedSupervisor: 'assignedSupervisor',
  unassignedSupervisor: 'unassignedSupervisor',
  otherManager: 'otherManager',
  accountWithoutUser: 'accountWithoutUser',
  /** This member's id equals the manager's uid. */
  cleaner: 'member:manager',
  signedOut: null,
};

function buildUser(orgId, role, siteIds) {
  return {
    orgId,
    role,
    siteIds,
    name: 'Dana',
    email: 'dana@tidystamp.example',
    language: 'en',
    pushTokens: [],
    pushEnabled: true,
    alertsReadAt: null,
  };
}

const DOCUMENTS = {
  'organizations/org': { name: 'Brightway', ownerUserId: 'manager' },
  'users/manager': buildUser('org', 'manager', []),
  'users/assignedSupervisor': buildUser('org', 'supervisor', ASSIGNED_SITE_IDS),
  'users/unassignedSupervisor': buildUser('org', 'supervisor', ['other-site']),
  'users/otherManager': buildUser('other-org', 'manager', []),
  'users/record': buildUser('org', 'supervisor', ['site-0']),
  'members/record': { orgId: 'org', siteIds: ['site-0', 'third-site'] },
  'scans/without-site': { orgId: 'org', siteId: null },
  ...Object.fromEntries(
    [...SITE_COLLECTIONS, ...SERVER_COLLECTIONS].map((name) => [
      `${name}/record`,
      { orgId: 'org', siteId: 'site-0' },
    ]),
  ),
};

let environment, firestoresByActor;

export function getFirestoreAs(actorName) {
  return firestoresByActor[actorName];
}

/** Resolves with "allowed" or with the error code. */
export function getOutcome(operation) {
  return operation.then(
    () => 'allowed',
    (error) => error.code,
  );
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: RULES_TEST_PROJECT_ID,
    firestore: { rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    return Promise.all(
      Object.entries(DOCUMENTS).map(([documentPath, data]) =>
        firestore.doc(documentPath).set(data),
      ),
    );
  });
  firestoresByActor = mapValues(AUTH_UIDS, (authUid) =>
    (authUid
      ? environment.authenticatedContext(authUid)
      : environment.unauthenticatedContext()
    ).firestore(),
  );
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});
