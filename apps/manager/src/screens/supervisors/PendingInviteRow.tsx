import type { PendingSupervisorInvite, Site } from '@tidystamp/domain';
import { ActionSheet, Text, useDisclosure, useFailureToast, useToast } from '@tidystamp/ui';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { useInviteMutation } from '../../hooks/resources/useSupervisors';
import { useOnlineAction } from '../../hooks/useConnection';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';
import { useExpiry } from '../../hooks/useExpiry';
import { SiteNames } from './SiteNames';

interface PendingInviteRowProps {
  invite: PendingSupervisorInvite;
  sites: Site[];
}

export function PendingInviteRow({ invite, sites }: PendingInviteRowProps): ReactNode {
  const { t } = useTranslation('manager');
  const { inviteId, email, siteIds } = invite;
  const { isExpired, date } = useExpiry(new Date(invite.expiresAt));
  const requireOnline = useOnlineAction();
  const showToast = useToast();
  const showFailureToast = useFailureToast();
  const sheet = useDisclosure();
  const inviteSupervisor = useInviteMutation('inviteSupervisor');
  const cancelInvite = useInviteMutation('cancelSupervisorInvite');

  function resendInvite(): void {
    inviteSupervisor.mutate(
      { email, siteIds },
      {
        onSuccess: () => showToast(t('supervisors.invite.success', { email })),
        onError: showFailureToast,
      },
    );
  }

  const cancelAction = useDestructiveAction({
    label: t('supervisors.cancel.action'),
    title: t('supervisors.cancel.question'),
    message: t('supervisors.cancel.consequence', { email }),
    onConfirm: () => cancelInvite.mutateAsync({ inviteId }),
  });

  return (
    <>
      <ActionRow
        icon={isExpired ? Clock : Mail}
        tone={isExpired ? 'due' : 'primary'}
        title={email}
        isTitleSingleLine
        isLoading={inviteSupervisor.isPending || cancelInvite.isPending}
        onPress={sheet.onOpen}
      >
        <SiteNames siteIds={siteIds} sites={sites} />
        <Text variant="caption" color={isExpired ? 'due' : 'textSecondary'}>
          {t(isExpired ? 'supervisors.expired' : 'supervisors.expires', { date })}
        </Text>
      </ActionRow>
      <ActionSheet
        {...sheet}
        title={email}
        actions={[
          {
            icon: Send,
            label: t('supervisors.resend'),
            description: t('supervisors.resendDescription'),
            ...requireOnline(resendInvite),
          },
          { icon: X, isDestructive: true, ...cancelAction },
        ]}
      />
    </>
  );
}
