import type { Language, ScheduleTiming, ZoneType } from '@tidystamp/domain';
import type { SceneName } from './drawIssuePhoto';

export interface SampleSite {
  name: string;
  address: string;
  zoneTypesByName: Record<string, ZoneType>;
  nfcZoneNames: string[];
  /** Without `zoneNames`, a schedule covers every zone of the site. */
  schedules: (Partial<ScheduleTiming> & { zoneNames?: string[] })[];
}

export const SAMPLE_SITES: SampleSite[] = [
  {
    name: 'Gym North',
    address: '120 Example Avenue',
    zoneTypesByName: {
      Lobby: 'lobby',
      'Front desk': 'other',
      'Locker room': 'locker_room',
      'Restroom 1': 'restroom',
      'Restroom 2': 'restroom',
      'Break room': 'break_room',
    },
    nfcZoneNames: ['Lobby', 'Locker room'],
    schedules: [
      {
        zoneNames: ['Lobby', 'Locker room', 'Restroom 1', 'Restroom 2'],
        windowStart: '06:00',
        windowEnd: '20:00',
      },
      { zoneNames: ['Break room', 'Front desk'], windowEnd: '20:00', intervalMin: 360 },
    ],
  },
  {
    name: 'Harbor Offices',
    address: '8 Sample Quay, floors 1 to 3',
    zoneTypesByName: {
      Reception: 'lobby',
      Kitchen: 'kitchen',
      'Meeting room': 'other',
      '2nd floor restroom': 'restroom',
      '3rd floor restroom': 'restroom',
      'Staff lounge': 'break_room',
    },
    nfcZoneNames: ['Reception', 'Kitchen'],
    schedules: [
      {
        zoneNames: ['Kitchen', '2nd floor restroom', '3rd floor restroom'],
        daysOfWeek: [1, 2, 3, 4, 5],
        windowEnd: '17:00',
        intervalMin: 180,
      },
      { windowStart: '20:00', windowEnd: '06:00', endsNextDay: true, intervalMin: 300 },
    ],
  },
  {
    name: 'Maple Court',
    address: '45 Maple Court',
    zoneTypesByName: {
      Entrance: 'lobby',
      'Mail room': 'other',
      'Laundry room': 'other',
      Stairwell: 'other',
    },
    nfcZoneNames: [],
    schedules: [{ windowStart: '07:00', windowEnd: '09:00', intervalMin: null, graceMin: 30 }],
  },
  {
    name: 'Olive Kitchen',
    address: '310 Market Street',
    zoneTypesByName: {
      'Dining room': 'other',
      'Prep kitchen': 'kitchen',
      'Guest restroom': 'restroom',
    },
    nfcZoneNames: ['Prep kitchen'],
    schedules: [{ windowStart: '09:00', windowEnd: '23:00', intervalMin: 210, graceMin: 15 }],
  },
];

interface SampleCleaner {
  name: string;
  phone: string;
  email: string | null;
  language: Language;
  siteNames: string[];
}

export const SAMPLE_CLEANERS: SampleCleaner[] = [
  {
    name: 'Rosa Ortega',
    phone: '+1 202 555 0142',
    email: 'rosa@example.com',
    language: 'es',
    siteNames: ['Gym North', 'Maple Court'],
  },
  {
    name: 'Dan Weber',
    phone: '+1 202 555 0117',
    email: 'dan@example.com',
    language: 'en',
    siteNames: ['Gym North', 'Harbor Offices'],
  },
  {
    name: 'Lucía Fernández',
    phone: '+1 202 555 0163',
    email: null,
    language: 'es',
    siteNames: ['Harbor Offices', 'Olive Kitchen'],
  },
  {
    name: 'Marcus Bell',
    phone: '+1 202 555 0188',
    email: null,
    language: 'en',
    siteNames: ['Maple Court', 'Olive Kitchen'],
  },
];

interface SampleIssue {
  zoneName: string;
  text: string;
  sceneNames: SceneName[];
  ageMinutes: number;
  resolutionNote?: string;
}

export const SAMPLE_ISSUES: SampleIssue[] = [
  {
    zoneName: 'Restroom 1',
    text: 'The left sink is leaking under the cabinet. I put a bucket there.',
    sceneNames: ['leakingSink', 'wetFloor'],
    ageMinutes: 95,
  },
  {
    zoneName: 'Kitchen',
    text: 'Out of paper towels and large trash bags.',
    sceneNames: ['emptyShelf'],
    ageMinutes: 1_500,
  },
  {
    zoneName: 'Laundry room',
    text: 'Hay agua en el piso junto a la lavadora 3.',
    sceneNames: ['wetFloor'],
    ageMinutes: 2_700,
    resolutionNote: 'Maintenance replaced the drain hose.',
  },
];
