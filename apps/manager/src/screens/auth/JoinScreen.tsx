import { getFailureReason, type FailureReason } from '@tidystamp/domain';
import { EmptyState, ErrorState, Skeleton, useFailureMessage } from '@tidystamp/ui';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteDetails, type OpenedInvite } from '../../hooks/account/useOpenedInvite';
import { useAuthAccount, useSignOut } from '../../hooks/account/useSession';
import { JoinForm } from './JoinForm';
import { JoinFrame } from './JoinFrame';

const PERMANENT_FAILURE_REASONS: FailureReason[] = [
  'invite_not_found',
  'invite_revoked',
  'invite_expired',
  'invite_already_used',
];

function UnusableInvite({ message, onClose }: { message: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('manager');
  return (
    <EmptyState
      icon={Unlink}
      tone="due"
      title={t('auth.join.unusableTitle')}
      message={message}
      action={{ label: t('auth.join.continueToApp'), onPress: onClose }}
    />
  );
}

function InviteLookup({
  inviteCode,
  onClose,
}: {
  inviteCode: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('manager');
  const getFailureMessage = useFailureMessage();
  const signOut = useSignOut();
  const currentEmail = useAuthAccount()?.email;
  const { data: invite, error, refetch } = useInviteDetails(inviteCode);
  const failureReason = error && getFailureReason(error);

  // Someone who has joined may tap the link again only to open the app.
  useEffect(() => {
    if (currentEmail && failureReason === 'invite_already_used') onClose();
  }, [currentEmail, failureReason, onClose]);

  if (invite && (!currentEmail || currentEmail === invite.email)) {
    return <JoinForm inviteCode={inviteCode} invite={invite} onClose={onClose} />;
  }

  function renderState(): ReactNode {
    if (failureReason && PERMANENT_FAILURE_REASONS.includes(failureReason)) {
      return <UnusableInvite message={getFailureMessage(error)} onClose={onClose} />;
    }
    if (error) return <ErrorState message={getFailureMessage(error)} onRetry={refetch} />;
    if (!invite) return <Skeleton count={2} />;
    return (
      <EmptyState
        icon={UserRound}
        title={t('auth.join.otherAccountTitle')}
        message={t('auth.join.otherAccountMessage', {
          organizationName: invite.organizationName,
          invitedEmail: invite.email,
          currentEmail,
        })}
        action={{ label: t('auth.join.switchAccount'), onPress: signOut }}
      />
    );
  }

  return <JoinFrame onClose={onClose}>{renderState()}</JoinFrame>;
}

export interface JoinScreenProps {
  openedInvite: OpenedInvite;
  onClose: () => void;
}

export function JoinScreen({ openedInvite, onClose }: JoinScreenProps): ReactNode {
  const { t } = useTranslation('manager');
  if (openedInvite.status === 'incomplete') {
    return (
      <JoinFrame onClose={onClose}>
        <UnusableInvite message={t('auth.join.incompleteLink')} onClose={onClose} />
      </JoinFrame>
    );
  }
  return <InviteLookup inviteCode={openedInvite.inviteCode} onClose={onClose} />;
}
