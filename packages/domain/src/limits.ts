export const LIMITS = {
  sitesPerOrganization: 500,
  membersPerOrganization: 2_000,
  zonesPerSite: 500,
  schedulesPerSite: 50,
  slotsPerScheduleDay: 5_000,
  closedDatesPerSite: 1_000,
  nameLength: 80,
  addressLength: 200,
  noteLength: 1_000,
  minPasswordLength: 8,
  minIntervalMinutes: 15,
  maxIntervalMinutes: 1_440,
  maxGraceMinutes: 240,
  photosPerIssue: 4,
  photoBytes: 700_000,
  inviteEmailsPerDay: 200,
  inviteValidityDays: 14,
  reportDays: 366,
  reportScans: 200_000,
} as const;

/** Firestore's limit for the values of `in` and `array-contains-any`. */
export const MAX_FILTER_VALUES = 30;
