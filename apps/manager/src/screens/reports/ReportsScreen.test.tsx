import { act, screen, waitFor } from '@testing-library/react-native';
import * as reportGeneration from '../../services/reportGeneration';
import * as reportPreview from '../../services/reportPreview';
import { NOW } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton, pressControl } from '../../testSupport/userActions';
import { ReportsScreen } from './ReportsScreen';

const deletedSite = { id: 'annex', name: 'Annex', timeZone: 'UTC', archived: true };
const gym = { id: 'gym', name: 'Gym North', timeZone: 'UTC', archived: false };
const harbor = { id: 'harbor', name: 'Harbor Offices', timeZone: 'UTC', archived: false };
const reportFile = { fileName: 'Cleaning certificate.pdf' };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

afterEach(() => jest.restoreAllMocks());

/** `jobs` collects each started report, which stays pending until the test settles it. */
function renderReports(options) {
  const jobs = [];
  jest
    .spyOn(reportPreview, 'fetchChartBars')
    .mockImplementation(async (_scope, range) => [{ range, doneCount: 999, missedCount: 1 }]);
  jest
    .spyOn(reportGeneration, 'generateReport')
    .mockImplementation(
      (request, dependencies) =>
        new Promise((resolve, reject) =>
          jobs.push({ ...request, ...dependencies, resolve, reject }),
        ),
    );
  const documents = { readAssetAsBase64: async () => '', shareFile: jest.fn() };
  const view = renderScreen(ReportsScreen, {
    records: { sites: [deletedSite, gym, harbor] },
    deviceAdapters: { documents },
    ...options,
  });
  return { ...view, jobs, documents };
}

async function startReport(jobs) {
  const jobIndex = jobs.length;
  await screen.findByText('99%');
  await pressButton('Create and share');
  await waitFor(() => expect(jobs[jobIndex]).toBeDefined());
  return jobs[jobIndex];
}

test('starts with a certificate of the first active site for the last 7 days', async () => {
  const job = await startReport(renderReports().jobs);

  expect(job).toMatchObject({ sites: [gym], format: 'pdf', language: 'en' });
  expect(job.range).toEqual({ startDate: '2027-01-03', endDate: '2027-01-09' });
});

test('"All sites" leaves out deleted sites', async () => {
  const { jobs } = renderReports();

  await pressButton('Site: Gym North');
  await pressControl('radio', 'All sites');

  expect((await startReport(jobs)).sites).toEqual([gym, harbor]);
});

test('a full export preselects every site, Excel and 366 days', async () => {
  const job = await startReport(renderReports({ params: { isFullExport: true } }).jobs);

  expect(job).toMatchObject({ sites: [deletedSite, gym, harbor], format: 'xlsx' });
  expect(job.range).toEqual({ startDate: '2026-01-09', endDate: '2027-01-09' });
});

test('shows the progress of a report', async () => {
  const job = await startReport(renderReports().jobs);

  act(() => job.onProgress({ stage: 'reading', siteIndex: 1, siteCount: 2, fraction: 0.5 }));

  expect(screen.getByText('50% · Site 2 of 2')).toBeOnTheScreen();
});

test('shares the finished file', async () => {
  const { jobs, documents } = renderReports();
  const job = await startReport(jobs);

  await act(async () => job.resolve(reportFile));

  expect(documents.shareFile).toHaveBeenCalledWith(reportFile);
});

test('a canceled report that finishes later is not shared and leaves the next one running', async () => {
  const { jobs, documents } = renderReports();
  const canceledJob = await startReport(jobs);
  await pressButton('Cancel');
  await startReport(jobs);

  await act(async () => canceledJob.resolve(reportFile));

  expect(documents.shareFile).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('unmounting, as at sign-out, cancels the report', async () => {
  const { jobs, unmount } = renderReports();
  const job = await startReport(jobs);

  unmount();

  expect(job.signal.aborted).toBe(true);
});

test('names the site and the limit until the dates change', async () => {
  const job = await startReport(renderReports().jobs);

  await act(async () => job.reject(new reportGeneration.ReportLimitError(gym, 200_001)));
  expect(screen.getByText(/^Gym North has more than 200,000 scans/)).toBeOnTheScreen();
  await pressControl('radio', 'Last month');
  await screen.findByText('99%');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a supervisor without sites gets the empty state without "Add site"', async () => {
  renderReports({ records: {}, user: { role: 'supervisor' } });

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add site' })).toBeNull();
});
