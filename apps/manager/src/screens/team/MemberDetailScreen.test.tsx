import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { MemberDetailScreen } from './MemberDetailScreen';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));

const INVITE_URL = 'https://example.com/invite?lang=es#member=abc';

const rosa = {
  id: 'rosa',
  name: 'Rosa Ortega',
  phone: '+1 202 555 0142',
  email: null,
  siteIds: ['gym'],
  language: 'es',
  status: 'invited',
  inviteExpiresAt: new Date('2020-01-23T12:00:00Z'),
  lastScanAt: null,
};

function renderDetail({ member, ...options } = {}) {
  return renderScreen(MemberDetailScreen, {
    params: { memberId: 'rosa' },
    records: {
      members: [{ ...rosa, ...member }],
      sites: [{ id: 'gym', name: 'Gym North' }],
      organizations: [{ id: 'brightside', name: 'Brightside Cleaning' }],
    },
    callFunction: jest.fn().mockResolvedValue({ url: INVITE_URL }),
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());

test("shares the link in the member's language", async () => {
  const shareText = jest.fn();
  renderDetail({ deviceAdapters: { shareText } });

  await pressButton('Send link by WhatsApp');

  expect(shareText.mock.lastCall[0].split('\n')).toEqual([
    expect.stringMatching(/^Hola, Rosa\./),
    INVITE_URL,
  ]);
});

test('states when the last link expired', async () => {
  renderDetail();

  expect(await screen.findByText(/The last link expired on Jan 23/)).toBeOnTheScreen();
});

test('offers to add an email when the member has none', async () => {
  const { navigationActions } = renderDetail();

  await pressButton('Send by email');
  await pressButton('Add email');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'MemberForm', params: { memberId: 'rosa' } } },
  ]);
});

test.each([
  ['Revoke link', 'revokeMemberAccess', { memberId: 'rosa' }],
  ['Disable', 'setMemberDisabled', { memberId: 'rosa', disabled: true }],
])(
  '%s runs after a confirmation about waiting scans',
  async (label, callableName, expectedRequest) => {
    const { callFunction } = renderDetail();

    await pressButton(label);
    expect(screen.getByText(/Scans still waiting on their phone/)).toBeOnTheScreen();
    await pressButton(label);

    expect(callFunction.mock.calls).toEqual([[callableName, expectedRequest]]);
  },
);

test('a canceled confirmation revokes nothing', async () => {
  const { callFunction } = renderDetail();

  await pressButton('Revoke link');
  await pressButton('Cancel');

  expect(callFunction).not.toHaveBeenCalled();
});

test('enables a disabled member', async () => {
  const { callFunction } = renderDetail({ member: { status: 'disabled' } });

  await pressButton('Enable');

  expect(callFunction).toHaveBeenCalledWith('setMemberDisabled', {
    memberId: 'rosa',
    disabled: false,
  });
});

test('a supervisor has only the back button and the recent scans', async () => {
  renderDetail({ user: { role: 'supervisor', siteIds: ['gym'] } });

  await screen.findByRole('button', { name: 'Recent scans' });

  expect(screen.getAllByRole('button')).toHaveLength(2);
});
