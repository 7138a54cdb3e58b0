import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { MemberFormScreen } from './MemberFormScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-member' }));

const gym = { id: 'gym', name: 'Gym North' };
const harbor = { id: 'harbor', name: 'Harbor Offices' };

function renderForm({ sites = [gym], params = {}, callFunction } = {}) {
  return renderScreen(MemberFormScreen, { params, records: { sites }, callFunction });
}

async function submitMember() {
  await fillField('Name', ' Rosa Ortega ');
  await fillField('Email', ' Rosa@Example.com ');
  await pressButton('Save member');
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['the only site', [gym], {}, 'Sites: Gym North'],
  ['the site of the siteId param', [gym, harbor], { siteId: 'harbor' }, 'Sites: Harbor Offices'],
  ['none of several sites', [gym, harbor], {}, 'Sites: Choose'],
])('preselects %s', async (_description, sites, params, expectedLabel) => {
  renderForm({ sites, params });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('saves normalized values', async () => {
  const { callFunction } = renderForm();

  await submitMember();

  expect(callFunction).toHaveBeenCalledWith('saveMember', {
    memberId: 'new-member',
    name: 'Rosa Ortega',
    phone: null,
    email: 'rosa@example.com',
    siteIds: ['gym'],
    language: 'en',
  });
});

test('opens the detail of a new member after saving', async () => {
  const { navigationActions } = renderForm();

  await submitMember();

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { type: 'REPLACE', payload: { name: 'MemberDetail', params: { memberId: 'new-member' } } },
    ]),
  );
});

test('keeps the values after a failed save', async () => {
  renderForm({ callFunction: jest.fn().mockRejectedValue({ code: 'functions/internal' }) });

  await submitMember();

  expect(await screen.findByText(/We can't reach Tidystamp/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa Ortega');
});

test('an email clears the error for a missing contact', async () => {
  renderForm();
  await pressButton('Save member');
  const contactError = await screen.findByText('Enter a phone number or an email.');

  await fillField('Email', 'rosa@example.com');

  await waitFor(() => expect(contactError).not.toBeOnTheScreen());
});
