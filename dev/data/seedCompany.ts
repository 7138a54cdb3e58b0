import {
  addLocalDays,
  getInstant,
  getLocalDate,
  type Language,
  type Scan,
  type Schedule,
  type Site,
  type Zone,
} from '@tidystamp/domain';
import { getOwnedRecord, getOwnedRecords } from '@tidystamp/functions/database/reads';
import { markOverdueSlots } from '@tidystamp/functions/slots/markOverdueSlots';
import { subHours } from 'date-fns/subHours';
import { maxBy } from 'es-toolkit';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createSupervisor,
  createZone,
  runSlotJobNow,
  type TestAccount,
  type TestCleaner,
} from './builders';
import { backend } from './directCalls';
import { SAMPLE_CLEANERS, SAMPLE_SITES, type SampleSite } from './sampleCompany';
import {
  acknowledgeOlderAlerts,
  seedInactiveMembers,
  seedIssues,
  seedRejectedScans,
} from './seedIncidents';
import { generateScans, writeHistory } from './writeHistory';

/** Each of these zones has a recent missed cleaning, so that Alerts is never empty. */
const MISSED_ZONE_NAMES = ['Restroom 1', 'Locker room', 'Mail room'];

interface SeedOptions {
  language?: Language;
  historyDays?: number;
  timeZone?: string;
  managerEmail?: string;
  supervisorEmail?: string;
}

export interface SeededCompany {
  manager: TestAccount;
  /** Assigned to the first two sites. */
  supervisor: TestAccount;
  sites: Site[];
  zones: Zone[];
  cleaners: TestCleaner[];
}

interface SeededSite {
  site: Site;
  zones: Zone[];
  schedules: Schedule[];
}

async function seedSite(
  manager: TestAccount,
  sample: SampleSite,
  timeZone: string,
  startTime: Date,
): Promise<SeededSite> {
  const site = await createSite(manager, { name: sample.name, address: sample.address, timeZone });

  const zones: Zone[] = [];
  for (const [name, type] of Object.entries(sample.zoneTypesByName)) {
    const { id: zoneId, tokenVersion } = await createZone(manager, site, { name, type });
    if (sample.nfcZoneNames.includes(name)) {
      await manager.createCallerAt(startTime)('recordNfcWrite', { zoneId, tokenVersion });
    }
    zones.push(await getOwnedRecord(backend.database.zones.doc(zoneId), manager.orgId));
  }

  const schedules: Schedule[] = [];
  for (const { zoneNames, ...timing } of sample.schedules) {
    const scheduledZones = zones.filter((zone) => zoneNames?.includes(zone.name) ?? true);
    schedules.push(await createSchedule(manager, scheduledZones, timing, startTime));
  }
  return { site, zones, schedules };
}

function omitRecentScans(scans: Scan[]): Scan[] {
  const cutoff = subHours(new Date(), 3);
  const omittedScans = MISSED_ZONE_NAMES.map((zoneName) =>
    maxBy(
      scans.filter((scan) => scan.zoneName === zoneName && scan.scannedAt < cutoff),
      (scan) => scan.scannedAt.getTime(),
    ),
  );
  return scans.filter((scan) => !omittedScans.includes(scan));
}

async function seedHistory(
  seededSites: SeededSite[],
  cleaners: TestCleaner[],
  startTime: Date,
): Promise<void> {
  const scans = seededSites.flatMap(({ site, zones, schedules }) =>
    schedules.flatMap((schedule) =>
      generateScans({
        schedule,
        site,
        zones: zones.filter((zone) => schedule.zoneIds.includes(zone.id)),
        members: cleaners
          .map(({ member }) => member)
          .filter(({ siteIds }) => siteIds.includes(site.id)),
        startTime,
      }),
    ),
  );
  await writeHistory(
    omitRecentScans(scans),
    seededSites.flatMap(({ schedules }) => schedules),
  );
  // The slot job would skip this step while another process holds its lease.
  await markOverdueSlots({ ...backend, now: new Date() });
}

/** Creates a new company with `historyDays` of history that ends now. */
export async function seedCompany({
  language = 'en',
  historyDays = 14,
  timeZone = 'America/New_York',
  managerEmail,
  supervisorEmail,
}: SeedOptions = {}): Promise<SeededCompany> {
  const startDate = addLocalDays(getLocalDate(new Date(), timeZone), -historyDays);
  // No sample window is running at 06:00, so the history starts with whole windows.
  const startTime = getInstant(startDate, '06:00', timeZone);
  const manager = await createManager({ language, email: managerEmail });

  const seededSites: SeededSite[] = [];
  for (const sample of SAMPLE_SITES)
    seededSites.push(await seedSite(manager, sample, timeZone, startTime));
  const sites = seededSites.map(({ site }) => site);

  const cleaners: TestCleaner[] = [];
  for (const { siteNames, ...memberFields } of SAMPLE_CLEANERS) {
    const memberSites = sites.filter((site) => siteNames.includes(site.name));
    cleaners.push(await createCleaner(manager, memberSites, memberFields));
  }

  const supervisor = await createSupervisor(manager, sites.slice(0, 2), {
    language,
    email: supervisorEmail,
  });
  const company = {
    manager,
    supervisor,
    sites,
    cleaners,
    zones: seededSites.flatMap(({ zones }) => zones),
  };

  await seedHistory(seededSites, cleaners, startTime);
  await acknowledgeOlderAlerts(company);
  await seedRejectedScans(company);
  await seedIssues(company);
  await seedInactiveMembers(company);
  await runSlotJobNow();

  const zoneIds = company.zones.map((zone) => zone.id);
  return {
    ...company,
    zones: await getOwnedRecords(backend.database.zones, zoneIds, manager.orgId),
  };
}
