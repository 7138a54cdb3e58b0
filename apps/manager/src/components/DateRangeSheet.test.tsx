import { fireEvent, screen } from '@testing-library/react-native';
import { Calendar } from 'react-native-paper-dates';
import { renderScreen } from '../testSupport/renderScreen';
import { DateRangeSheet } from './DateRangeSheet';

/** The calendar mounts no day without a layout engine, so this fires its change event. */
async function applyDates(startDate, endDate) {
  const onChange = jest.fn();
  renderScreen(() => (
    <DateRangeSheet
      isOpen
      onClose={() => {}}
      value={null}
      onChange={onChange}
      latestDate="2027-01-09"
      maxDayCount={366}
    />
  ));
  await screen.findByText('Tap the first day, then the last.');
  fireEvent(screen.UNSAFE_getByType(Calendar.type), 'change', { startDate, endDate });
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  return onChange;
}

test('one tap selects a single day', async () => {
  const onChange = await applyDates(new Date(2027, 0, 4), undefined);

  expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-04', endDate: '2027-01-04' });
});

test('applies a range of exactly maxDayCount days', async () => {
  const onChange = await applyDates(new Date(2026, 0, 1), new Date(2027, 0, 1, 23, 59, 59));

  expect(onChange).toHaveBeenCalledWith({ startDate: '2026-01-01', endDate: '2027-01-01' });
});

test('refuses a longer range and names the limit', async () => {
  const onChange = await applyDates(new Date(2026, 0, 1), new Date(2027, 0, 2, 23, 59, 59));

  expect(screen.getByText('Choose at most 366 days.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
