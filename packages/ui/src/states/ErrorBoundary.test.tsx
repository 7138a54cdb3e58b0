import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '../display/Text';
import { renderWithUi } from '../testSupport/renderWithUi';
import { ErrorBoundary } from './ErrorBoundary';

function renderCrashingTree() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const state = { error: new Error('render failed') };
  const onError = jest.fn();
  function Content() {
    if (state.error) throw state.error;
    return <Text>Sites</Text>;
  }
  renderWithUi(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  return { state, onError };
}

test('reports a render error', () => {
  const { state, onError } = renderCrashingTree();

  expect(onError).toHaveBeenCalledWith(state.error);
});

test('the restart button mounts the children again', () => {
  const { state } = renderCrashingTree();
  state.error = null;

  fireEvent.press(screen.getByText('Restart the app'));

  expect(screen.getByText('Sites')).toBeOnTheScreen();
});
