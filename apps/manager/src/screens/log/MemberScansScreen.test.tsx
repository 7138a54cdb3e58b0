import { screen } from '@testing-library/react-native';
import { buildScan } from '../../testSupport/fakeScanServer';
import { renderScreen } from '../../testSupport/renderScreen';
import { MemberScansScreen } from './MemberScansScreen';

const sites = [{ id: 'gym', name: 'Gym North', timeZone: 'America/Phoenix' }];
const members = [{ id: 'rosa', name: 'Rosa Ortega', siteIds: ['gym'] }];

beforeEach(() => jest.useFakeTimers());

function renderMemberScans(scans) {
  renderScreen(MemberScansScreen, {
    params: { memberId: 'rosa' },
    records: { sites, members, scans },
  });
}

test("shows a scan without a site in the time zone of the member's site", async () => {
  renderMemberScans([
    buildScan('scan', { siteId: null, valid: false, rejectReason: 'unknown_code' }),
  ]);

  expect(await screen.findByText('12:41 PM')).toBeOnTheScreen();
});

test('a failed load is an error with a retry', async () => {
  renderMemberScans(new Error('listener failed'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
