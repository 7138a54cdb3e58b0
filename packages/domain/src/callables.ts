import type { InferType } from 'yup';
import type { Language, Member, RejectReason, Site, Slot, Zone } from './records';
import type { requestSchemas } from './schemas/requestSchemas';

export const FUNCTIONS_REGION = 'us-central1';
export const CALLABLE_TIMEOUT_SECONDS = 120;

/** Callables carry datetimes as ISO 8601 strings. */
export type IsoDatetime = string;

export interface ScanVerdict {
  valid: boolean;
  rejectReason: RejectReason | null;
}

export interface InviteLink {
  url: string;
  inviteCode: string;
  expiresAt: IsoDatetime;
}

export interface PendingSupervisorInvite {
  inviteId: string;
  email: string;
  siteIds: string[];
  expiresAt: IsoDatetime;
}

export type AssignedSite = Pick<Site, 'id' | 'name' | 'address' | 'timeZone'>;

export interface AssignedZone extends Pick<Zone, 'id' | 'siteId' | 'name' | 'type'> {
  /** Lower-case hex SHA-256 of the tag token. The token itself never reaches a cleaner's phone. */
  tagTokenHash: string;
  lastScanAt: IsoDatetime | null;
}

export interface AssignedSlot extends Pick<
  Slot,
  'id' | 'siteId' | 'scheduleId' | 'zoneId' | 'localDate' | 'status'
> {
  dueStart: IsoDatetime;
  dueEnd: IsoDatetime;
  graceEnd: IsoDatetime;
}

export interface MemberAssignments {
  member: Pick<Member, 'id' | 'name' | 'language'>;
  organizationName: string;
  sites: AssignedSite[];
  zones: AssignedZone[];
  /** The result of `selectCurrentSlots`, plus tomorrow's slots for a phone that stays offline. */
  slots: AssignedSlot[];
}

/** Callables that are absent here respond with null. */
interface CallableResponses {
  createOrganization: { orgId: string };
  inviteSupervisor: InviteLink;
  listSupervisorInvites: { invites: PendingSupervisorInvite[] };
  getSupervisorInvite: { organizationName: string; email: string };
  acceptSupervisorInvite: { orgId: string };
  createMemberInvite: InviteLink;
  issueMemberToken: {
    customToken: string;
    memberId: string;
    memberName: string;
    language: Language;
  };
  getMemberAssignments: MemberAssignments;
  submitScan: ScanVerdict;
  submitScans: { verdicts: (ScanVerdict & { clientScanId: string })[] };
  getIssuePhotoUrls: { urls: string[] };
}

export type CallableName = keyof typeof requestSchemas;

export type CallableRequest<Name extends CallableName> = InferType<(typeof requestSchemas)[Name]>;

export type CallableResponse<Name extends CallableName> = Name extends keyof CallableResponses
  ? CallableResponses[Name]
  : void;

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
