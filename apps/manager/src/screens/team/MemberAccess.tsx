import { getFirstName, LIMITS, type Member } from '@tidystamp/domain';
import { ActionSheet, RowGroup, useConfirmation, useDisclosure, useToast } from '@tidystamp/ui';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { useCallable } from '../../hooks/useCallable';
import { useOnlineAction } from '../../hooks/useConnection';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useSendMemberInvite } from '../../hooks/useMemberInvite';
import { AccessLinkCard } from './AccessLinkCard';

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
  const showFailure = useFailureToast();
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

  async function endAccess(action: 'revoke' | 'disable'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`team.${action}.question`, { firstName }),
      message: t(`team.${action}.consequence`, { firstName }),
      confirmLabel: t(`team.${action}.title`),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    sendInvite.reset();
    const callbacks = {
      onSuccess: () => showToast(t(`team.${action}.success`)),
      onError: showFailure,
    };
    if (action === 'revoke') revokeMemberAccess.mutate({ memberId }, callbacks);
    else setMemberDisabled.mutate({ memberId, disabled: true }, callbacks);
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
        {hasLink && (
          <ActionRow
            icon={Unlink}
            tone="missed"
            title={t('team.revoke.title')}
            subtitle={t('team.revoke.subtitle', { firstName })}
            isLoading={revokeMemberAccess.isPending}
            {...requireOnline(() => endAccess('revoke'))}
          />
        )}
        <ActionRow
          icon={UserX}
          tone="missed"
          title={t('team.disable.title')}
          subtitle={t('team.disable.subtitle')}
          isLoading={setMemberDisabled.isPending}
          {...requireOnline(() => endAccess('disable'))}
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
