export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ZONE_TYPES = [
  'restroom',
  'lobby',
  'locker_room',
  'break_room',
  'kitchen',
  'other',
] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export const MISS_REASONS = ['no_access', 'site_closed', 'short_staffed', 'other'] as const;
export type MissReason = (typeof MISS_REASONS)[number];

export type Role = 'manager' | 'supervisor';
export type MemberStatus = 'invited' | 'active' | 'disabled';
export type ScanMethod = 'qr' | 'nfc';
export type SlotStatus = 'pending' | 'done' | 'missed';
export type IssueStatus = 'open' | 'resolved';
export type RejectReason =
  'manual_not_allowed' | 'unknown_code' | 'stale_code' | 'zone_archived' | 'not_assigned' | 'clock';

/** A calendar date in a site's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;
/** A wall time in a site's time zone, as `HH:mm`. String order is time order. */
export type LocalTime = string;

export interface Organization {
  id: string;
  name: string;
  ownerUserId: string;
  createdAt: Date;
}

export interface User {
  id: string;
  authUid: string;
  orgId: string;
  role: Role;
  name: string;
  email: string;
  language: Language;
  /** A supervisor's assigned sites. Empty for a manager, who reads every site. */
  siteIds: string[];
  pushTokens: string[];
  pushEnabled: boolean;
  alertsReadAt: Date | null;
}

export interface Site {
  id: string;
  orgId: string;
  /** Equals `id`, so that one rule and one query shape scope every record of a site. */
  siteId: string;
  name: string;
  address: string | null;
  timeZone: string;
  closedDates: LocalDate[];
  archived: boolean;
  createdAt: Date;
}

export interface Zone {
  id: string;
  orgId: string;
  siteId: string;
  name: string;
  type: ZoneType;
  tagToken: string;
  tokenVersion: number;
  nfcWrittenAt: Date | null;
  archived: boolean;
  lastScanAt: Date | null;
  lastScanMemberName: string | null;
}

export interface Member {
  id: string;
  orgId: string;
  name: string;
  phone: string | null;
  email: string | null;
  siteIds: string[];
  language: Language;
  status: MemberStatus;
  /** Incrementing it ends every access link and session of the member. */
  sessionVersion: number;
  /** Expiry of the newest access link; null before the first link and after a revocation. */
  inviteExpiresAt: Date | null;
  lastScanAt: Date | null;
}

export interface Scan {
  id: string;
  clientScanId: string;
  orgId: string;
  /** `siteId`, `zoneId` and `zoneName` are null when the token is not the organization's. */
  siteId: string | null;
  zoneId: string | null;
  zoneName: string | null;
  memberId: string;
  memberName: string;
  /** A `ScanMethod` on a valid scan; a rejected scan keeps whatever the client sent. */
  method: string;
  tokenScanned: string;
  scannedAt: Date;
  receivedAt: Date;
  /** `sentAt` minus `receivedAt`: positive when the phone's clock is ahead. */
  clockOffsetMs: number | null;
  valid: boolean;
  rejectReason: RejectReason | null;
}

export interface Schedule {
  id: string;
  orgId: string;
  siteId: string;
  zoneIds: string[];
  /** 0 is Sunday. */
  daysOfWeek: number[];
  windowStart: LocalTime;
  windowEnd: LocalTime;
  endsNextDay: boolean;
  /** Null produces one slot that covers the window. */
  intervalMin: number | null;
  graceMin: number;
  active: boolean;
  /** Local midnight before which every window's slots exist; null while paused. */
  slotsGeneratedUntil: Date | null;
}

export interface Slot {
  id: string;
  orgId: string;
  siteId: string;
  scheduleId: string;
  zoneId: string;
  /** As of the slot's creation, and refreshed when the slot is marked missed. */
  zoneName: string;
  /** The date on which the schedule's window starts, also for a slot after midnight. */
  localDate: LocalDate;
  dueStart: Date;
  dueEnd: Date;
  graceEnd: Date;
  status: SlotStatus;
  /** `scanId`, `scannedAt` and `scanMemberName` describe the earliest matching scan. */
  scanId: string | null;
  scannedAt: Date | null;
  scanMemberName: string | null;
  missedAt: Date | null;
  notifiedAt: Date | null;
  acknowledgedBy: string | null;
  missReason: MissReason | null;
}

export interface Issue {
  id: string;
  orgId: string;
  siteId: string;
  zoneId: string;
  zoneName: string;
  zoneType: ZoneType;
  memberId: string;
  memberName: string;
  text: string;
  photoKeys: string[];
  createdAt: Date;
  status: IssueStatus;
  resolutionNote: string | null;
  resolvedBy: string | null;
  resolvedByName: string | null;
  resolvedAt: Date | null;
}

/** `revision` rises when a site's zone, scan or slot counts may have changed. `id` is the site's. */
export interface SiteRevision {
  id: string;
  orgId: string;
  siteId: string;
  revision: number;
}

/** The collections that clients read. Every document also stores its `id` as a field. */
export interface RecordsByCollection {
  organizations: Organization;
  users: User;
  sites: Site;
  siteRevisions: SiteRevision;
  zones: Zone;
  members: Member;
  scans: Scan;
  schedules: Schedule;
  slots: Slot;
  issues: Issue;
}

export type CollectionName = keyof RecordsByCollection;
