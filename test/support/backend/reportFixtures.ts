import { managerAreas } from '../../../apps/manager/src/i18n/managerAreas';
import { generateReport } from '../../../apps/manager/src/services/reportGeneration';
import { createManager, createSite, createZone } from '../../../dev/data/builders';
import { createI18n } from '../../../packages/ui/src/i18n/createI18n';
import { createChromiumPrinter } from '../reports';
import { signInClient } from './serviceClients';

/** New York moves from UTC-5 to UTC-4 on March 8. */
const DST_WEEK = { startDate: '2026-03-05', endDate: '2026-03-11' };

/** A signed-in manager with the site Gym North, in New York, and its zone Lobby. */
export async function createReportFixture() {
  const manager = await createManager();
  const site = await createSite(manager);
  const zone = await createZone(manager, site);
  const app = await signInClient(manager);
  const generateFile = (request, dependencies) =>
    generateReport(
      { sites: [site], range: DST_WEEK, language: 'en', ...request },
      {
        app,
        i18n: createI18n('manager', managerAreas, 'en'),
        printPdf: createChromiumPrinter(),
        signal: new AbortController().signal,
        onProgress: () => {},
        ...dependencies,
      },
    );
  return { manager, site, zone, app, generateFile };
}
