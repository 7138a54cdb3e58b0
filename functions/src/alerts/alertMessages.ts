import {
  formatLocalDate,
  formatSlotWindow,
  getLocalDate,
  sortByName,
  type Language,
  type Site,
  type Slot,
} from '@tidystamp/domain';
import { orderBy, sumBy, uniqBy } from 'es-toolkit';
import type { MailContent, PushContent } from '../dependencies';
import { TEXTS } from '../i18n/texts';
import { renderEmail } from '../notifications/renderEmail';

const MAX_PUSH_ZONE_COUNT = 3;
const MAX_EMAIL_SLOTS_PER_SITE = 20;

/** The missed slots of one site that one run reports. */
export interface SiteAlert {
  site: Site;
  slots: Slot[];
}

function sortByZoneName(slots: readonly Slot[]): Slot[] {
  return sortByName(slots.map((slot) => ({ ...slot, name: slot.zoneName })));
}

function describeSlot(slot: Slot, { timeZone }: Site, language: Language): string {
  const date = formatLocalDate(getLocalDate(slot.dueStart, timeZone), 'monthDay', language);
  return `${slot.zoneName} · ${date}, ${formatSlotWindow(slot, timeZone, 'full', language)}`;
}

function describeZones(slots: readonly Slot[], language: Language): string {
  const zoneSlots = sortByZoneName(uniqBy(slots, ({ zoneId }) => zoneId));
  const labels = zoneSlots.slice(0, MAX_PUSH_ZONE_COUNT).map(({ zoneName }) => zoneName);
  const remainingCount = zoneSlots.length - labels.length;
  if (remainingCount > 0) labels.push(TEXTS[language].missed.formatRemainingZones(remainingCount));
  return new Intl.ListFormat(language).format(labels);
}

export function buildAlertPush({ site, slots }: SiteAlert, language: Language): PushContent {
  const title = TEXTS[language].missed.formatSiteTitle(slots.length, site.name);
  const data = { type: 'missed', siteId: site.id };
  const onlySlot = slots.length === 1 ? slots[0] : undefined;
  if (!onlySlot) return { title, body: describeZones(slots, language), data };
  return {
    title,
    body: describeSlot(onlySlot, site, language),
    data: { ...data, zoneId: onlySlot.zoneId, slotId: onlySlot.id },
  };
}

function listEmailLines({ site, slots }: SiteAlert, language: Language): string[] {
  const lines = orderBy(sortByZoneName(slots), [({ dueStart }) => dueStart.getTime()], ['desc'])
    .slice(0, MAX_EMAIL_SLOTS_PER_SITE)
    .map((slot) => describeSlot(slot, site, language));
  const remainingCount = slots.length - lines.length;
  if (remainingCount === 0) return lines;
  return [...lines, TEXTS[language].missed.formatRemainingCleanings(remainingCount)];
}

export function buildAlertEmail(alerts: readonly SiteAlert[], language: Language): MailContent {
  const texts = TEXTS[language].missed;
  const missedCount = sumBy(alerts, ({ slots }) => slots.length);
  const onlySite = alerts.length === 1 ? alerts[0]?.site : undefined;
  const subject = onlySite
    ? texts.formatSiteTitle(missedCount, onlySite.name)
    : texts.formatMultiSiteTitle(missedCount, alerts.length);
  return renderEmail({
    language,
    productName: 'Tidystamp',
    subject,
    heading: subject,
    sections: alerts.map((alert) => ({
      title: onlySite ? undefined : alert.site.name,
      lines: listEmailLines(alert, language),
    })),
    footer: texts.footer,
  });
}
