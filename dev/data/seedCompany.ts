import {
  addLocalDays,
  getInstant,
  getLocalDate,
  type Language,
  type Scan,
  type ScheduleTiming,
  type Site,
  type Zone,
} from '@tidystamp/domain';
import { getOwnedRecords } from '@tidystamp/functions/database/reads';
import { markOverdueSlots } from '@tidystamp/functions/slots/markOverdueSlots';
import { syncScheduleSlots } from '@tidystamp/functions/slots/syncScheduleSlots';
import { subHours } from 'date-fns/subHours';
import { maxBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createSupervisor,
  DEFAULT_TIMING,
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
import { generateScans, writeScans } from './writeHistory';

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
  schedules: { schedule: ScheduleTiming; zones: Zone[] }[];
}

async function seedSite(
  manager: TestAccount,
  sample: SampleSite,
  timeZone: string,
  startTime: Date,
): Promise<SeededSite> {
  const site = await createSite(manager, { name: sample.name, address: sample.address, timeZone });

  const newZones = Object.entries(sample.zoneTypesByName).map(([name, type]) => ({
    zoneId: randomUUID(),
    name,
    type,
  }));
  await manager.callFunction('createZones', { siteId: site.id, zones: newZones });
  for (const { zoneId } of newZones.filter(({ name }) => sample.nfcZoneNames.includes(name))) {
    await manager.createCallerAt(startTime)('recordNfcWrite', { zoneId, tokenVersion: 1 });
  }
  const zoneIds = newZones.map(({ zoneId }) => zoneId);
  const zones = await getOwnedRecords(backend.database.zones, zoneIds, manager.orgId);

  const schedules = sample.schedules.map(({ zoneNames, ...timing }) => ({
    schedule: { ...DEFAULT_TIMING, ...timing },
    zones: zones.filter((zone) => zoneNames?.includes(zone.name) ?? true),
  }));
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

/** Stores the scans first, so that the server credits each slot as it creates it. */
async function seedHistory(
  { manager, cleaners }: SeededCompany,
  seededSites: SeededSite[],
  startTime: Date,
): Promise<void> {
  const histories = seededSites.flatMap(({ site, schedules }) => {
    const members = cleaners
      .map(({ member }) => member)
      .filter(({ siteIds }) => siteIds.includes(site.id));
    return schedules.map((schedule) => ({ ...schedule, site, members, startTime }));
  });
  await writeScans(omitRecentScans(histories.flatMap(generateScans)));

  for (const { schedule, zones } of histories) {
    const { id } = await createSchedule(manager, zones, schedule, startTime);
    await syncScheduleSlots(id, { ...backend, now: new Date() });
  }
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

  await seedHistory(company, seededSites, startTime);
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
