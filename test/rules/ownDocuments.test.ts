import { deleteField, serverTimestamp, updateDoc } from 'firebase/firestore';
import { getFirestoreAs, getOutcome } from '../support/backend/rulesEnvironment';

function updateAs(actorName, documentPath, changes) {
  return getOutcome(updateDoc(getFirestoreAs(actorName).doc(documentPath), changes));
}

describe.each(['manager', 'assignedSupervisor'])("%s's own user", (actorName) => {
  const userPath = `users/${actorName}`;

  test('is readable', async () => {
    expect(await getOutcome(getFirestoreAs(actorName).doc(userPath).get())).toBe('allowed');
  });

  test.each([
    { name: 'ñ'.repeat(80) },
    { language: 'es' },
    { pushEnabled: false },
    { alertsReadAt: new Date(0) },
    { alertsReadAt: serverTimestamp() },
  ])('accepts %j', async (changes) => {
    expect(await updateAs(actorName, userPath, changes)).toBe('allowed');
  });

  test.each([
    { role: actorName === 'manager' ? 'supervisor' : 'manager' },
    { orgId: 'other-org' },
    { siteIds: ['other-site'] },
    { plan: 'pro' },
    { name: 'Dana', plan: 'pro' },
    { email: 'other@tidystamp.example' },
    { pushTokens: ['ios:token'] },
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { name: 7 },
    { name: deleteField() },
    { language: 'fr' },
    { pushEnabled: 'yes' },
    { alertsReadAt: 'today' },
  ])('refuses %j', async (changes) => {
    expect(await updateAs(actorName, userPath, changes)).toBe('permission-denied');
  });

  test('cannot be deleted', async () => {
    expect(await getOutcome(getFirestoreAs(actorName).doc(userPath).delete())).toBe(
      'permission-denied',
    );
  });
});

test("a manager cannot change a supervisor's name", async () => {
  expect(await updateAs('manager', 'users/assignedSupervisor', { name: 'Sam' })).toBe(
    'permission-denied',
  );
});

describe('an account with no user document', () => {
  const getUserReference = () =>
    getFirestoreAs('accountWithoutUser').doc('users/accountWithoutUser');

  test('learns that the document is missing', async () => {
    expect((await getUserReference().get()).exists).toBe(false);
  });

  test('cannot create it', async () => {
    expect(await getOutcome(getUserReference().set({ orgId: 'org', role: 'manager' }))).toBe(
      'permission-denied',
    );
  });
});

describe('the organization', () => {
  test('is renamed by its owner', async () => {
    expect(await updateAs('manager', 'organizations/org', { name: 'Shine' })).toBe('allowed');
  });

  test.each(['assignedSupervisor', 'otherManager', 'cleaner', 'signedOut'])(
    'is not renamed by %s',
    async (actorName) => {
      expect(await updateAs(actorName, 'organizations/org', { name: 'Other' })).toBe(
        'permission-denied',
      );
    },
  );

  test.each([
    { name: '' },
    { name: 'x'.repeat(81) },
    { plan: 'pro' },
    { ownerUserId: 'otherManager' },
  ])('refuses %j from its owner', async (changes) => {
    expect(await updateAs('manager', 'organizations/org', changes)).toBe('permission-denied');
  });
});
