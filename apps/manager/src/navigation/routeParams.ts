import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SiteTab = 'zones' | 'log' | 'schedules';

export type DrawerParams = {
  Sites: undefined;
  Alerts: { siteId?: string } | undefined;
  Issues: undefined;
  Team: undefined;
  Reports: { isFullExport?: boolean } | undefined;
  Settings: undefined;
};

/** A form edits the record whose id it gets, and creates one when the id is absent. */
export type StackParams = {
  Main: NavigatorScreenParams<DrawerParams> | undefined;
  SiteForm: { siteId?: string };
  SiteDetail: { siteId: string; tab?: SiteTab };
  ClosedDates: { siteId: string };
  ZoneForm: { siteId: string; zoneId?: string };
  ZoneListForm: { siteId: string };
  ZoneDetail: { siteId: string; zoneId: string; missedSlotId?: string };
  WriteNfcTag: { siteId: string; zoneId: string };
  PrintLabels: { siteId: string };
  ScheduleForm: { siteId: string; scheduleId?: string };
  ZoneIssues: { siteId: string; zoneId: string };
  IssueDetail: { issueId: string };
  PhotoViewer: { issueId: string; photoIndex: number };
  /** `siteId` preselects a site for a new member. */
  MemberForm: { memberId?: string; siteId?: string };
  MemberDetail: { memberId: string };
  MemberScans: { memberId: string };
  ProfileForm: undefined;
  PasswordForm: undefined;
  Supervisors: undefined;
  SupervisorForm: { userId?: string };
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type DrawerEntryProps<Name extends keyof DrawerParams> = CompositeScreenProps<
  DrawerScreenProps<DrawerParams, Name>,
  StackScreenProps<'Main'>
>;
