import { onlineManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { DependenciesContext } from '../useDependencies';
import { useFirestoreReconnection } from './useFirestoreReconnection';

jest.mock('firebase/firestore', () => ({
  getFirestore: jest.fn(),
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
}));

beforeEach(() => {
  onlineManager.setOnline(true);
  jest.clearAllMocks();
});

function renderReconnection() {
  return renderHook(useFirestoreReconnection, {
    wrapper: (props) => <DependenciesContext value={{ firebaseClient: {} }} {...props} />,
  });
}

test("restarts Firestore's streams when the connection returns", async () => {
  renderReconnection();
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  await waitFor(() => expect(enableNetwork).toHaveBeenCalledTimes(1));
  expect(disableNetwork).toHaveBeenCalledTimes(1);
});

test('does not restart the streams when the connection is lost', () => {
  renderReconnection();

  onlineManager.setOnline(false);

  expect(disableNetwork).not.toHaveBeenCalled();
});

test('does not restart the streams after unmounting', () => {
  renderReconnection().unmount();
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(disableNetwork).not.toHaveBeenCalled();
});
