import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { PrintLabelsScreen } from './PrintLabelsScreen';

const zones = ['Attic', 'Kitchen', 'Lobby'].map((name) => ({
  id: name,
  name,
  tagToken: name.padEnd(22, '0'),
  archived: name === 'Attic',
}));

function renderPrintLabels() {
  const documents = {
    readAssetAsBase64: async () => '',
    renderPdf: jest.fn(),
    shareFile: jest.fn(),
  };
  renderScreen(PrintLabelsScreen, {
    params: { siteId: 'gym' },
    records: { sites: [{ id: 'gym', name: 'Gym North' }], zones },
    deviceAdapters: { documents },
  });
  return documents;
}

beforeEach(() => jest.useFakeTimers());

test('prints every active zone by default', async () => {
  const documents = renderPrintLabels();

  await pressButton('Print / Share 2 labels');

  await waitFor(() => {
    expect(documents.shareFile).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Print / Share 2 labels' })).toBeEnabled();
  });
  const [html] = documents.renderPdf.mock.lastCall;
  expect(html.match(/Attic|Kitchen|Lobby/g)).toEqual(['Kitchen', 'Lobby']);
});

test('asks for a zone when none is selected', async () => {
  renderPrintLabels();

  await pressButton('Zones at Gym North: All 2 zones');
  await pressButton('Select none');

  // The open sheet hides the screen under it from queries.
  const queryOptions = { includeHiddenElements: true };
  expect(screen.getByText('Choose at least one zone.', queryOptions)).toBeOnTheScreen();
  expect(screen.getByLabelText('Print / Share 0 labels', queryOptions)).toBeDisabled();
});

test('shows a failed print job', async () => {
  renderPrintLabels().renderPdf.mockRejectedValue(new Error('ERR_PDF_NOT_RENDERED'));

  await pressButton('Print / Share 2 labels');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
