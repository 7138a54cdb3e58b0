import { renderHook } from '@testing-library/react-native';
import { DependenciesContext } from '../useDependencies';
import { useSharedFileCleanup } from './useSharedFileCleanup';

test.each([
  ['keeps the files while the stored session is being read', undefined, 0],
  ['keeps the files of a signed-in user', 'alex', 0],
  ['deletes the files when nobody is signed in', null, 1],
])('%s', (_name, authUid, expectedCallCount) => {
  const documents = { deleteSharedFiles: jest.fn() };
  const Wrapper = ({ children }) => (
    <DependenciesContext value={{ deviceAdapters: { documents } }}>{children}</DependenciesContext>
  );

  renderHook(() => useSharedFileCleanup(authUid), { wrapper: Wrapper });

  expect(documents.deleteSharedFiles).toHaveBeenCalledTimes(expectedCallCount);
});
