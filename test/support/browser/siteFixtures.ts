import { getInstant, getLocalDate } from '@tidystamp/domain';
import { markOverdueSlots } from '@tidystamp/functions/slots/markOverdueSlots';
import { subMinutes } from 'date-fns/subMinutes';
import { getFunctionUrl } from '../../../dev/backend/emulatorApi';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createZone,
} from '../../../dev/data/builders';
import { backend } from '../../../dev/data/directCalls';
import { findTimeZoneAtHour } from '../../../dev/data/findTimeZone';

/** A manager with the site "Gym North", where the current hour is `localHour`. */
export async function createGym({ localHour = 14, zoneNames = ['Lobby'], language } = {}) {
  const manager = await createManager({ language });
  const site = await createSite(manager, { timeZone: findTimeZoneAtHour(localHour) });
  const zones = [];
  for (const name of zoneNames) zones.push(await createZone(manager, site, { name }));
  return { manager, site, zones };
}

/** "Gym North", where it is 14:xx now, with the zone "Lobby" and the cleaner "Rosa Ortega". */
export async function createStaffedSite(language = 'en') {
  const { manager, site, zones } = await createGym({ language });
  return { manager, site, zone: zones[0], cleaner: await createCleaner(manager, [site]) };
}

export function getIsoTimeAgo(ageMinutes) {
  return subMinutes(new Date(), ageMinutes).toISOString();
}

export function getInstantToday({ timeZone }, localTime) {
  return getInstant(getLocalDate(new Date(), timeZone), localTime, timeZone);
}

/** Adds a schedule as of the site's midnight and marks its overdue cleanings missed. */
export async function raiseAlerts({ manager, site, zones }, timing = {}) {
  const overrides = { windowStart: '08:00', windowEnd: '10:00', ...timing };
  await createSchedule(manager, zones, overrides, getInstantToday(site, '00:00'));
  await markOverdueSlots({ ...backend, now: new Date() });
}

/** Runs the slot job in the Functions emulator, and returns its pushes about `site`. */
export async function runSlotJobAt(site, localTime) {
  const response = await fetch(getFunctionUrl('runSlotJobAt'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { now: getInstantToday(site, localTime) } }),
  });
  const { result } = await response.json();
  return result.pushMessages.filter(({ data }) => data.siteId === site.id);
}

export async function getPushTokens({ userId }) {
  return (await backend.database.users.doc(userId).get()).data().pushTokens;
}
