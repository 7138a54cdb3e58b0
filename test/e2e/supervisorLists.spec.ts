import { getDayStart, getLocalDate } from '@tidystamp/domain';
import { markOverdueSlots } from '@tidystamp/functions/slots/markOverdueSlots';
import { subMinutes } from 'date-fns/subMinutes';
import { range, sortBy } from 'es-toolkit';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createSupervisor,
  createZone,
  submitScanAt,
} from '../../dev/data/builders';
import { backend } from '../../dev/data/directCalls';
import { findTimeZoneAtHour } from '../../dev/data/findTimeZone';
import { expect, test } from '../support/browser/fixtures';
import { submitIssue } from '../support/browser/issueScreens';
import { openMemberScans } from '../support/browser/logScreens';
import { openDrawerEntry, signIn } from '../support/browser/managerApp';
import { expectListTitles } from '../support/browser/virtualLists';

const ASSIGNED_SITE_COUNT = 35;

/** Gives the site one of each record. A higher `siteIndex` makes them older. */
async function populateSite(manager, sharedCleaner, site, siteIndex, now) {
  const zone = await createZone(manager, site, { name: `Zone ${siteIndex}` });
  const eventTime = subMinutes(now, siteIndex);
  const missedWindow = {
    windowStart: '08:00',
    windowEnd: `10:${59 - siteIndex}`,
    intervalMin: null,
  };
  const dayStart = getDayStart(getLocalDate(now, site.timeZone), site.timeZone);

  await createCleaner(manager, [site], { name: `Cleaner ${siteIndex}` });
  await createSchedule(manager, [zone], missedWindow, dayStart);
  await submitIssue(sharedCleaner, zone, { createdAt: eventTime.toISOString() });
  await submitScanAt(sharedCleaner, zone, eventTime);
}

/** The organization has one more site than the supervisor. */
async function createSupervisorOfManySites() {
  const manager = await createManager();
  const timeZone = findTimeZoneAtHour(14);
  const sites = [];
  for (const siteIndex of range(ASSIGNED_SITE_COUNT + 1)) {
    sites.push(await createSite(manager, { name: `Site ${siteIndex}`, timeZone }));
  }
  const sharedCleaner = await createCleaner(manager, sites, { name: 'Ana Everywhere' });
  const now = new Date();
  for (const [siteIndex, site] of sites.entries()) {
    await populateSite(manager, sharedCleaner, site, siteIndex, now);
  }
  await markOverdueSlots({ ...backend, now });
  // Random ids interleave the two groups of sites that the app queries.
  return createSupervisor(manager, sortBy(sites.slice(0, ASSIGNED_SITE_COUNT), ['id']));
}

function listNames(prefix) {
  return range(ASSIGNED_SITE_COUNT).map((siteIndex) => `${prefix} ${siteIndex}`);
}

test('a supervisor with 35 sites gets every list complete and in order', async ({ page }) => {
  test.slow();
  await signIn(page, await createSupervisorOfManySites());
  const rows = page.getByRole('button', { name: /^(Site \d|Zone \d|Cleaner \d|Ana )/ });

  await test.step('Sites', () => expectListTitles(rows, listNames('Site')));

  for (const entryName of ['Alerts', 'Issues']) {
    await test.step(entryName, async () => {
      await openDrawerEntry(page, entryName);
      await expectListTitles(rows, listNames('Zone'));
      await expect(page.getByRole('radio', { name: 'Open · 35' })).toBeVisible();
    });
  }

  await test.step('member scans', async () => {
    await openMemberScans(page, 'Ana Everywhere');
    await expectListTitles(rows, listNames('Zone'));
  });

  await test.step('Team', async () => {
    await page.reload();
    await openDrawerEntry(page, 'Team');
    await expectListTitles(rows, ['Ana Everywhere', ...listNames('Cleaner')]);
  });
});
