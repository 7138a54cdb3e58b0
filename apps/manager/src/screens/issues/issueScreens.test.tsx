import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { renderScreen } from '../../testSupport/renderScreen';
import { IssueDetailScreen } from './IssueDetailScreen';
import { IssuesScreen } from './IssuesScreen';
import { ZoneIssuesRow } from './ZoneIssuesRow';

const sites = [{ id: 'gym', name: 'Gym North', timeZone: 'America/New_York', archived: false }];
const issue = {
  id: 'leak',
  siteId: 'gym',
  zoneId: 'restroom',
  zoneName: 'Restroom 1',
  zoneType: 'restroom',
  memberName: 'Rosa Ortega',
  text: 'The left sink is leaking.',
  photoKeys: [],
  createdAt: new Date('2027-01-09T18:05:00Z'),
  status: 'open',
  resolvedAt: null,
};

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

function renderDetail(overrides = {}, options = {}) {
  return renderScreen(IssueDetailScreen, {
    params: { issueId: issue.id },
    records: { sites, issues: [{ ...issue, ...overrides }] },
    ...options,
  });
}

function findNoteField() {
  return screen.findByLabelText('Resolution note (optional)');
}

async function resolveWithNote(note) {
  fireEvent.changeText(await findNoteField(), note);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Mark as resolved' })));
}

describe('lists', () => {
  test('an empty list explains what will appear', async () => {
    renderScreen(IssuesScreen);

    expect(await screen.findByText('No open issues')).toBeOnTheScreen();
  });

  test('a failed load is an error with a retry', async () => {
    renderScreen(IssuesScreen, { records: { issues: new Error('listener failed') } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('the open count includes issues past the first page', async () => {
    const issues = range(45).map((index) => ({ ...issue, id: `issue-${index}` }));
    renderScreen(IssuesScreen, { records: { sites, issues } });

    expect(await screen.findByText('Open · 45')).toBeOnTheScreen();
  });

  test("a zone's row reports a failed load", async () => {
    renderScreen(() => <ZoneIssuesRow zone={{ id: 'restroom', siteId: 'gym' }} />, {
      records: { issues: new Error('listener failed') },
    });

    expect(
      await screen.findByText("We couldn't load this zone's issues. Trying again…"),
    ).toBeOnTheScreen();
  });

  test("a zone's row opens its issues", async () => {
    const { navigationActions } = renderScreen(
      () => <ZoneIssuesRow zone={{ id: 'restroom', siteId: 'gym' }} />,
      { records: { issues: [issue] } },
    );

    fireEvent.press(await screen.findByText('1 open issue'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'ZoneIssues', params: { siteId: 'gym', zoneId: 'restroom' } } },
    ]);
  });
});

describe('detail', () => {
  test('a supervisor resolves with a trimmed note', async () => {
    const { callFunction } = renderDetail({}, { user: { role: 'supervisor', siteIds: ['gym'] } });

    await resolveWithNote(' Plumber replaced the trap. ');

    expect(callFunction).toHaveBeenCalledWith('resolveIssue', {
      issueId: 'leak',
      resolutionNote: 'Plumber replaced the trap.',
    });
  });

  test('a failed resolution keeps the note', async () => {
    renderDetail({}, { callFunction: jest.fn().mockRejectedValue(new Error('call failed')) });

    await resolveWithNote('Fixed.');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Fixed.')).toBeOnTheScreen();
  });

  test.each([
    ['its author', 'sam', 'Called the plumber'],
    ['no other user', 'noor', ''],
  ])('a note on an unmounted screen returns for %s', async (_description, userId, expectedNote) => {
    renderDetail({}, { user: { id: 'sam' } });
    fireEvent.changeText(await findNoteField(), 'Called the plumber');
    screen.unmount();

    renderDetail({}, { user: { id: userId } });

    expect(await findNoteField()).toHaveDisplayValue(expectedNote);
  });

  test('a note of 1,001 characters is refused with the limit', async () => {
    const { callFunction } = renderDetail();

    await resolveWithNote('x'.repeat(1_001));

    expect(await screen.findByText(/1,?000/)).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('resolving offline explains why nothing is sent', async () => {
    const { callFunction } = renderDetail();
    await screen.findByText(issue.text);
    act(() => onlineManager.setOnline(false));

    await resolveWithNote('Fixed.');

    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('a resolved issue shows who, when and the note', async () => {
    renderDetail({
      status: 'resolved',
      resolvedByName: 'Sam Rivera',
      resolvedAt: new Date('2027-01-09T20:30:00Z'),
      resolutionNote: 'Fixed.',
    });

    expect(await screen.findByText('Jan 9, 2027, 3:30 PM')).toBeOnTheScreen();
    expect(screen.getByText('Resolved by Sam Rivera')).toBeOnTheScreen();
    expect(screen.getByText('Fixed.')).toBeOnTheScreen();
  });

  test('photos that failed to load appear after a retry', async () => {
    const callFunction = jest.fn().mockRejectedValue(new Error('call failed'));
    renderDetail({ photoKeys: ['photo'] }, { callFunction });
    await screen.findByText("We couldn't load the photos.");

    callFunction.mockResolvedValue({ urls: ['data:image/jpeg;base64,AAAA'] });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test("an issue outside the user's sites is explained", async () => {
    const issues = Object.assign(new Error('read denied'), { code: 'permission-denied' });
    renderDetail({}, { records: { issues } });

    expect(await screen.findByText("This issue isn't available")).toBeOnTheScreen();
  });
});
