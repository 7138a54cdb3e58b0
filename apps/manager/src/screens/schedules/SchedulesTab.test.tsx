import { screen } from '@testing-library/react-native';
import { buildSchedule, newYorkSite, zones } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { SchedulesTab } from './SchedulesTab';

function renderTab({ user, closedDates = [], ...records } = {}) {
  return renderScreen(() => <SchedulesTab site={{ ...newYorkSite, closedDates }} />, {
    user,
    records: { zones, schedules: [buildSchedule()], ...records },
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T22:00-05:00') }));

test('a site without zones asks for one first', async () => {
  renderTab({ zones: [], schedules: [] });

  expect(await screen.findByRole('button', { name: 'Add zone' })).toBeOnTheScreen();
});

test('a supervisor sees the schedule and no control', async () => {
  renderTab({
    user: { role: 'supervisor', siteIds: [newYorkSite.id] },
    closedDates: ['2027-02-01'],
  });

  expect(await screen.findByText('Mon–Fri, 8 AM–6 PM, every 2 hours, 1 zone')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test("lists the closed dates from the site's today on", async () => {
  renderTab({ closedDates: ['2027-01-07', '2027-01-08', '2028-01-01'] });

  expect(await screen.findByText('Jan 8 · Jan 1, 2028')).toBeOnTheScreen();
});

test('a schedule without zones cannot be resumed', async () => {
  renderTab({ schedules: [buildSchedule({ zoneIds: [], active: false })] });

  await pressButton('Schedule options');

  expect(screen.getByText('Edit schedule')).toBeOnTheScreen();
  expect(screen.queryByText('Resume')).toBeNull();
});

test('a failed pause is reported', async () => {
  renderTab().callFunction.mockRejectedValue({ code: 'functions/internal' });
  await pressButton('Schedule options');

  await pressButton(/^Pause/);

  expect(await screen.findByText(/We can't reach Tidystamp/)).toBeOnTheScreen();
});

test('a cancelled deletion sends nothing', async () => {
  const { callFunction } = renderTab();
  await pressButton('Schedule options');
  await pressButton('Delete schedule');

  await pressButton('Cancel');

  expect(callFunction).not.toHaveBeenCalled();
});
