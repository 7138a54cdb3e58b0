import type { CallableName } from '@tidystamp/domain';
import { createOrganization } from './accounts/createOrganization';
import { deleteAccount } from './accounts/deleteAccount';
import { registerPushToken } from './accounts/registerPushToken';
import { unregisterPushToken } from './accounts/unregisterPushToken';
import { acknowledgeAlerts } from './alerts/acknowledgeAlerts';
import type { CallableHandler } from './callables/defineCallable';
import { getIssuePhotoUrls } from './issues/getIssuePhotoUrls';
import { resolveIssue } from './issues/resolveIssue';
import { submitIssue } from './issues/submitIssue';
import { createMemberInvite } from './members/createMemberInvite';
import { getMemberAssignments } from './members/getMemberAssignments';
import { issueMemberToken } from './members/issueMemberToken';
import { revokeMemberAccess } from './members/revokeMemberAccess';
import { saveMember } from './members/saveMember';
import { sendInviteEmail } from './members/sendInviteEmail';
import { setMemberDisabled } from './members/setMemberDisabled';
import { submitScan } from './scans/submitScan';
import { submitScans } from './scans/submitScans';
import { deleteSchedule } from './schedules/deleteSchedule';
import { saveSchedule } from './schedules/saveSchedule';
import { archiveSite } from './sites/archiveSite';
import { saveSite } from './sites/saveSite';
import { acceptSupervisorInvite } from './supervisors/acceptSupervisorInvite';
import { cancelSupervisorInvite } from './supervisors/cancelSupervisorInvite';
import { getSupervisorInvite } from './supervisors/getSupervisorInvite';
import { inviteSupervisor } from './supervisors/inviteSupervisor';
import { listSupervisorInvites } from './supervisors/listSupervisorInvites';
import { removeSupervisor } from './supervisors/removeSupervisor';
import { updateSupervisorSites } from './supervisors/updateSupervisorSites';
import { archiveZone } from './zones/archiveZone';
import { createZones } from './zones/createZones';
import { recordNfcWrite } from './zones/recordNfcWrite';
import { regenerateZoneCode } from './zones/regenerateZoneCode';
import { saveZone } from './zones/saveZone';

export const CALLABLE_HANDLERS: { [Name in CallableName]: CallableHandler<Name> } = {
  createOrganization,
  deleteAccount,
  registerPushToken,
  unregisterPushToken,
  acknowledgeAlerts,
  getIssuePhotoUrls,
  resolveIssue,
  submitIssue,
  createMemberInvite,
  getMemberAssignments,
  issueMemberToken,
  revokeMemberAccess,
  saveMember,
  sendInviteEmail,
  setMemberDisabled,
  submitScan,
  submitScans,
  deleteSchedule,
  saveSchedule,
  archiveSite,
  saveSite,
  acceptSupervisorInvite,
  cancelSupervisorInvite,
  getSupervisorInvite,
  inviteSupervisor,
  listSupervisorInvites,
  removeSupervisor,
  updateSupervisorSites,
  archiveZone,
  createZones,
  recordNfcWrite,
  regenerateZoneCode,
  saveZone,
};
