import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getFirstName, LIMITS, type Member } from '@tidystamp/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/useAccount';
import { useDependencies } from '../useDependencies';
import { useOrganization } from './useRecords';

export type InviteChannel = 'shareSheet' | 'email';

export type MemberInviteMutation = UseMutationResult<void, Error, InviteChannel>;

/** Creates an access link and sends it through a channel, in the member's language. */
export function useSendMemberInvite(member: Member): MemberInviteMutation {
  const { t } = useTranslation('manager');
  const { firebaseClient, deviceAdapters } = useDependencies();
  const { user } = useAccount();
  const organization = useOrganization().data;
  const request = { memberId: member.id };

  async function shareInvite(): Promise<void> {
    const { url } = await firebaseClient.callFunction('createMemberInvite', request);
    await deviceAdapters.shareText(
      t('team.link.shareMessage', {
        lng: member.language,
        firstName: getFirstName(member.name),
        organizationName: organization?.name ?? user.name,
        dayCount: LIMITS.inviteValidityDays,
        url,
      }),
    );
  }

  return useMutation({
    mutationFn: (channel) =>
      channel === 'email' ? firebaseClient.callFunction('sendInviteEmail', request) : shareInvite(),
  });
}
