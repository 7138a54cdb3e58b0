import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSchedule, newYorkSite, zones } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton, pressControl } from '../../testSupport/userActions';
import { ScheduleFormScreen } from './ScheduleFormScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const FRIDAY_AFTERNOON = new Date('2027-01-08T14:41-05:00');

async function renderForm({ schedule, permission = 'granted' } = {}) {
  const notifications = { getPermission: async () => permission, requestPermission: jest.fn() };
  const view = renderScreen(ScheduleFormScreen, {
    params: { siteId: newYorkSite.id, scheduleId: schedule?.id },
    records: { sites: [newYorkSite], zones, schedules: schedule ? [schedule] : [] },
    deviceAdapters: { notifications },
  });
  await screen.findByText('Days');
  return { ...view, notifications };
}

async function pickTime(fieldName, ...radioNames) {
  await pressButton(fieldName);
  for (const radioName of radioNames) await pressControl('radio', radioName);
  await pressButton('Done');
}

async function typeInterval(text) {
  await pressButton(/^Repeat/);
  fireEvent.changeText(screen.getByLabelText('Or any number of minutes'), text);
  await pressButton('Done');
}

async function saveSchedule({ callFunction }) {
  await pressButton('Save schedule');
  return callFunction.mock.lastCall?.[1];
}

beforeEach(async () => {
  jest.useFakeTimers({ now: FRIDAY_AFTERNOON });
  await AsyncStorage.clear();
});

test('a new schedule covers every zone', async () => {
  expect(await saveSchedule(await renderForm())).toMatchObject({ zoneIds: ['kitchen', 'lobby'] });
});

test("previews today's cleanings and marks those that are over", async () => {
  await renderForm();

  expect(screen.getByText('Today: 5 cleanings per zone')).toBeOnTheScreen();
  expect(screen.getByLabelText(/12 – 2 PM, already over; 2 – 4 PM; 4 – 6 PM$/)).toBeOnTheScreen();
});

test('previews the next scheduled day on a day off', async () => {
  await renderForm();

  await pressControl('checkbox', 'Friday');

  expect(screen.getByText('Mon, Jan 11: 5 cleanings per zone')).toBeOnTheScreen();
});

test('takes any number of minutes as the interval', async () => {
  await renderForm();

  await typeInterval('45');

  expect(screen.getByText('Today: 14 cleanings per zone')).toBeOnTheScreen();
});

test.each(['14', '1441', '1.5'])('refuses the interval "%s" and names the range', async (text) => {
  await renderForm();

  await typeInterval(text);

  expect(screen.getByText('Repeat every 15 to 1440 minutes.')).toBeOnTheScreen();
});

test('refuses an interval shorter than the grace period', async () => {
  await renderForm({ schedule: buildSchedule({ graceMin: 30 }) });

  await typeInterval('20');

  expect(screen.getByText(/grace period can't be longer/)).toBeOnTheScreen();
});

test.each([
  ['AM', '00:05'],
  ['PM', '12:05'],
])('saves 12:05 %s as %s', async (meridiem, windowStart) => {
  const view = await renderForm();

  await pickTime(/^From/, 'Hour 12', 'Minute 05', meridiem);

  expect(await saveSchedule(view)).toMatchObject({ windowStart });
});

test('an end before the start is not saved, and points to the switch', async () => {
  const view = await renderForm();

  await pickTime(/^To/, 'AM');

  expect(screen.getByText(/turn on "Ends the next day"/)).toBeOnTheScreen();
  expect(await saveSchedule(view)).toBeUndefined();
});

test('the switch turns an end before the start into a night shift', async () => {
  await renderForm();
  await pickTime(/^To/, 'AM');

  await pressControl('switch', 'Ends the next day');

  expect(screen.getByText('Today: 11 cleanings per zone')).toBeOnTheScreen();
});

test('editing a paused schedule keeps it paused', async () => {
  const view = await renderForm({ schedule: buildSchedule({ active: false }) });

  expect(await saveSchedule(view)).toMatchObject({ scheduleId: 'weekdays', active: false });
});

test('a retry after a failure sends the same request', async () => {
  const view = await renderForm();
  view.callFunction.mockRejectedValueOnce({ code: 'functions/internal' });
  const firstRequest = await saveSchedule(view);
  await screen.findByText(/We can't reach Tidystamp/);

  await saveSchedule(view);

  expect(view.callFunction).toHaveBeenNthCalledWith(2, 'saveSchedule', firstRequest);
});

test('requests the notification permission after the user accepts the reason', async () => {
  const view = await renderForm({ permission: 'requestable' });
  await saveSchedule(view);
  expect(view.notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on notifications');

  expect(view.notifications.requestPermission).toHaveBeenCalled();
});

test('does not offer notifications again after a later schedule', async () => {
  await saveSchedule(await renderForm({ permission: 'requestable' }));
  await pressButton('Not now');
  screen.unmount();

  await saveSchedule(await renderForm({ permission: 'requestable' }));

  expect(await screen.findByText('Schedule saved.')).toBeOnTheScreen();
  expect(screen.queryByText('Turn on notifications')).toBeNull();
});
