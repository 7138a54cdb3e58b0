import { getFirstName, LIMITS, type Member } from '@tidystamp/domain';
import { ActionSheet, RowGroup, useConfirmation, useDisclosure, useToast } from '@tidystamp/ui';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { useCallable } from '../../hooks/queries/useCallable';
import { useSendMemberInvite } from '../../hooks/resources/useMemberInvite';
import { useOnlineAction } from '../../hooks/useConnection';
import { AccessLinkCard } from './AccessLinkCard';
import { EndAccessRow } from './EndAccessRow';

interface MemberAccessProps {
  member: Member;
  onAddEmail: () => void;
}

/** The controls that give and end the access of a member who is not disabled. */
export function MemberAccess({ member, onAddEmail }: MemberAccessProps): ReactNode {
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const resendSheet = useDisclosure();
  const sendInvite = useSendMemberInvite(member);
  const revokeMemberAccess = useCallable('revokeMemberAccess');
  const setMemberDisabled = useCallable('setMemberDisabled');
  const memberId = member.id;
  const firstName = getFirstName(member.name);
  const hasLink = member.inviteExpiresAt !== null;

  async function offerToAddEmail(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.link.noEmailTitle', { firstName }),
      message: t('team.link.noEmailMessage'),
      confirmLabel: t('team.link.addEmail'),
    });
    if (isConfirmed) onAddEmail();
  }

  async function revokeAccess(): Promise<void> {
    await revokeMemberAccess.mutateAsync({ memberId });
    sendInvite.reset();
    showToast(t('team.revoke.success'));
  }

  const shareAction = {
    icon: MessageCircle,
    label: t('team.link.sendByWhatsApp'),
    ...requireOnline(() => sendInvite.mutate('shareSheet')),
  };
  const emailAction = {
    icon: Mail,
    label: t('team.link.sendByEmail'),
    ...requireOnline(member.email ? () => sendInvite.mutate('email') : offerToAddEmail),
  };

  return (
    <>
      <AccessLinkCard
        member={member}
        sendInvite={sendInvite}
        shareAction={shareAction}
        emailAction={emailAction}
      />
      <RowGroup>
        {hasLink && (
          <ActionRow
            icon={Send}
            title={t('team.resend.title')}
            subtitle={t('team.resend.subtitle', { dayCount: LIMITS.inviteValidityDays })}
            isLoading={sendInvite.isPending}
            {...requireOnline(resendSheet.onOpen)}
          />
        )}
        {hasLink && <EndAccessRow action="revoke" member={member} onConfirm={revokeAccess} />}
        <EndAccessRow
          action="disable"
          member={member}
          onConfirm={() => setMemberDisabled.mutateAsync({ memberId, disabled: true })}
        />
      </RowGroup>
      <ActionSheet
        {...resendSheet}
        title={t('team.resend.title')}
        actions={[shareAction, emailAction]}
      />
    </>
  );
}
