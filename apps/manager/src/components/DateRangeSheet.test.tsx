import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../testSupport/renderScreen';
import { DateRangeSheet } from './DateRangeSheet';

/** Opens the sheet on January 2027, presses the named controls and then Apply. */
async function applySelection(...controlNames) {
  const onChange = jest.fn();
  renderScreen(() => (
    <DateRangeSheet
      isOpen
      onClose={() => {}}
      value={null}
      onChange={onChange}
      latestDate="2027-01-09"
      maxDayCount={5}
    />
  ));
  for (const name of [...controlNames, 'Apply'])
    fireEvent.press(await screen.findByLabelText(name));
  return onChange;
}

beforeEach(() => jest.useFakeTimers());

test('one tap selects a single day', async () => {
  const onChange = await applySelection('Monday, Jan 4');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-04', endDate: '2027-01-04' });
});

test('two taps select a range of up to maxDayCount days, also backwards across months', async () => {
  const onChange = await applySelection('Monday, Jan 4', 'Previous month', 'Thursday, Dec 31');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2026-12-31', endDate: '2027-01-04' });
});

test('a third tap starts a new range', async () => {
  const onChange = await applySelection('Monday, Jan 4', 'Tuesday, Jan 5', 'Friday, Jan 8');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-08', endDate: '2027-01-08' });
});

test('refuses a longer range and names the limit', async () => {
  const onChange = await applySelection('Monday, Jan 4', 'Saturday, Jan 9');

  expect(screen.getByText('Choose at most 5 days.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('a date after latestDate cannot be selected', async () => {
  expect(await applySelection('Sunday, Jan 10')).not.toHaveBeenCalled();
});
