import { getFailureReason } from '@tidystamp/domain';
import { updateDoc } from 'firebase/firestore';
import { updateProfile } from './profile';

jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  getFirestore: jest.fn(),
  updateDoc: jest.fn(),
}));
jest.useFakeTimers();

test('a write that the server never acknowledges fails as network_unavailable', async () => {
  updateDoc.mockReturnValue(new Promise(() => {}));

  const failureReason = updateProfile({}, 'alex', { name: 'Alex' }).catch(getFailureReason);
  jest.runAllTimers();

  expect(await failureReason).toBe('network_unavailable');
});

test("a refused write fails with the server's error", async () => {
  updateDoc.mockRejectedValue({ code: 'permission-denied' });

  await expect(updateProfile({}, 'alex', { name: '' })).rejects.toEqual({
    code: 'permission-denied',
  });
});
