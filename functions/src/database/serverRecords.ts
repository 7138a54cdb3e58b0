import type { RecordsByCollection, Schedule, User } from '@tidystamp/domain';

export interface StoredUser extends User {
  /** Present on the owner from the start of the organization's deletion. */
  deletionStartedAt?: Date;
}

export interface StoredSchedule extends Schedule {
  /** The time of a change that the schedule's slots do not reflect yet. */
  unappliedChangeAt: Date | null;
}

interface TagToken {
  id: string;
  orgId: string;
  siteId: string;
  zoneId: string;
}

interface InviteBase {
  /** SHA-256 of the invite code. */
  id: string;
  orgId: string;
  expiresAt: Date;
}

interface MemberInvite extends InviteBase {
  kind: 'member';
  memberId: string;
  sessionVersion: number;
}

export interface SupervisorInvite extends InviteBase {
  kind: 'supervisor';
  email: string;
  siteIds: string[];
  status: 'pending' | 'accepted' | 'cancelled';
}

interface EmailQuota {
  id: string;
  orgId: string;
  utcDate: string;
  emailCount: number;
}

/** Lists the photos of an issue that is not stored yet, so that account deletion finds them. */
interface PhotoUpload {
  id: string;
  orgId: string;
  photoKeys: string[];
}

interface Lease {
  id: string;
  expiresAt: Date;
}

export interface ServerRecordsByCollection extends RecordsByCollection {
  users: StoredUser;
  schedules: StoredSchedule;
  tagTokens: TagToken;
  invites: MemberInvite | SupervisorInvite;
  emailQuotas: EmailQuota;
  photoUploads: PhotoUpload;
  leases: Lease;
}
