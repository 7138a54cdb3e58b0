import { buildTagUri, TAG_TOKEN_LENGTH } from '@tidystamp/domain';
import { hash } from 'node:crypto';

export const NOW = new Date('2027-03-01T14:41:00Z');

function buildTagToken(zoneName) {
  return zoneName.padEnd(TAG_TOKEN_LENGTH, '0');
}

export function buildLabel(zoneName) {
  return buildTagUri(buildTagToken(zoneName));
}

/** Lobby and Kitchen at Gym North, both due from 14:00 to 16:00. */
export function buildAssignments() {
  const zoneNames = ['Kitchen', 'Lobby'];
  return {
    member: { name: 'Rosa Ortega', language: 'en' },
    organizationName: 'Brightside Cleaning',
    sites: [{ id: 'gym', name: 'Gym North', address: null, timeZone: 'UTC' }],
    zones: zoneNames.map((name) => ({
      id: name,
      siteId: 'gym',
      name,
      type: 'other',
      tagTokenHash: hash('sha256', buildTagToken(name)),
      lastScanAt: null,
    })),
    slots: zoneNames.map((zoneId) => ({
      siteId: 'gym',
      scheduleId: 'daily',
      zoneId,
      localDate: '2027-03-01',
      status: 'pending',
      dueStart: '2027-03-01T14:00:00Z',
      dueEnd: '2027-03-01T16:00:00Z',
      graceEnd: '2027-03-01T16:10:00Z',
    })),
  };
}
