import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control once it appears, and settles the promises that the press starts. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}
