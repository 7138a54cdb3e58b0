import { yupResolver } from '@hookform/resolvers/yup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { nameField } from '@tidystamp/domain';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Button } from '../controls/Button';
import { FailureNotice } from '../states/FailureNotice';
import { renderWithUi } from '../testSupport/renderWithUi';
import { MultiSelectField } from './SelectField';
import { TextField } from './TextField';
import { useFormSubmission } from './useFormSubmission';

const zoneOptions = ['Lobby', 'Kitchen', 'Gym', 'Pool'].map((label) => ({ value: label, label }));

function ExampleForm({ onValid }) {
  const form = useForm({
    resolver: yupResolver(object({ name: nameField })),
    defaultValues: { name: '', zones: [] },
  });
  const { submitForm, error } = useFormSubmission(form, onValid);
  return (
    <>
      <TextField control={form.control} name="name" label="Name" />
      <MultiSelectField control={form.control} name="zones" label="Zones" options={zoneOptions} />
      <FailureNotice error={error} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

test('shows a translated validation error under the field', async () => {
  renderWithUi(<ExampleForm onValid={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(81));
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Use at most 80 characters.')).toBeOnTheScreen();
});

test('a double tap submits once', async () => {
  const onValid = jest.fn();
  renderWithUi(<ExampleForm onValid={onValid} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Gym North');

  await act(async () => {
    fireEvent.press(screen.getByText('Save'));
    fireEvent.press(screen.getByText('Save'));
  });

  expect(onValid).toHaveBeenCalledTimes(1);
});

test('a failed submission keeps the typed text', async () => {
  renderWithUi(<ExampleForm onValid={() => Promise.reject({ code: 'functions/internal' })} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Gym North');

  fireEvent.press(screen.getByText('Save'));
  await screen.findByText(/can't reach Tidystamp/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym North');
});

test('"Select all" selects every option of a multi-select field', async () => {
  renderWithUi(<ExampleForm onValid={jest.fn()} />);

  fireEvent.press(screen.getByLabelText('Zones: Choose'));
  fireEvent.press(await screen.findByText('Select all'));
  fireEvent.press(screen.getByText('Done'));

  expect(await screen.findByText('Lobby, Kitchen, +2')).toBeOnTheScreen();
});
