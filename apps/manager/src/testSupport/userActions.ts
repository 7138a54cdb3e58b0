import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not await the handler's promise, which may be pending on a confirmation dialog. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
