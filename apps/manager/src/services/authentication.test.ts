import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { requestPasswordReset, signUp } from './authentication';

jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(),
  sendPasswordResetEmail: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
}));

const credentials = { email: 'alex@example.com', password: 'long enough' };
const emailInUseError = { code: 'auth/email-already-in-use' };
const auth = { signOut: jest.fn() };
const createUserRecord = jest.fn();

beforeEach(() => jest.resetAllMocks());

test('signUp signs out when the user record is not created', async () => {
  createUserRecord.mockRejectedValue({ code: 'functions/internal' });

  await expect(signUp(auth, credentials, createUserRecord)).rejects.toEqual({
    code: 'functions/internal',
  });
  expect(auth.signOut).toHaveBeenCalled();
});

test('signUp reuses an Auth account that has the same password', async () => {
  createUserWithEmailAndPassword.mockRejectedValue(emailInUseError);
  signInWithEmailAndPassword.mockResolvedValue({});

  await signUp(auth, credentials, createUserRecord);

  expect(createUserRecord).toHaveBeenCalledTimes(1);
});

test('signUp reports the email as in use when its account has another password', async () => {
  createUserWithEmailAndPassword.mockRejectedValue(emailInUseError);
  signInWithEmailAndPassword.mockRejectedValue({ code: 'auth/invalid-credential' });

  await expect(signUp(auth, credentials, createUserRecord)).rejects.toBe(emailInUseError);
  expect(createUserRecord).not.toHaveBeenCalled();
});

test('requestPasswordReset resolves for an unknown email', async () => {
  sendPasswordResetEmail.mockRejectedValue({ code: 'auth/user-not-found' });

  await expect(requestPasswordReset(auth, 'nobody@example.com', 'en')).resolves.toBeUndefined();
});

test('requestPasswordReset rejects without a network', async () => {
  const networkError = { code: 'auth/network-request-failed' };
  sendPasswordResetEmail.mockRejectedValue(networkError);

  await expect(requestPasswordReset(auth, credentials.email, 'en')).rejects.toBe(networkError);
});
