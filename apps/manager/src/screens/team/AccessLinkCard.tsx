import { getFirstName, type Member } from '@tidystamp/domain';
import { Button, Card, Column, FailureNotice, Notice, Text, type ButtonProps } from '@tidystamp/ui';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberInviteMutation } from '../../hooks/resources/useMemberInvite';
import { useExpiry } from '../../hooks/useExpiry';
import { InviteQrCodeButton } from './InviteQrCodeButton';

function LinkExpiry({ member, expiresAt }: { member: Member; expiresAt: Date }): ReactNode {
  const { t } = useTranslation('manager');
  const { isExpired, date } = useExpiry(expiresAt);
  if (!isExpired) return <Text variant="caption">{t('team.link.valid', { date })}</Text>;
  if (member.status === 'active') {
    const firstName = getFirstName(member.name);
    return <Text variant="caption">{t('team.link.signedIn', { firstName })}</Text>;
  }
  return (
    <Text variant="caption" color="due">
      {t('team.link.expired', { date })}
    </Text>
  );
}

interface AccessLinkCardProps {
  member: Member;
  sendInvite: MemberInviteMutation;
  shareAction: ButtonProps;
  emailAction: ButtonProps;
}

export function AccessLinkCard({
  member,
  sendInvite,
  shareAction,
  emailAction,
}: AccessLinkCardProps): ReactNode {
  const { t } = useTranslation('manager');
  const isEmailChannel = sendInvite.variables === 'email';
  return (
    <Card>
      <Column>
        <Text role="heading" variant="heading">
          {t('team.link.title')}
        </Text>
        {member.inviteExpiresAt ? (
          <LinkExpiry member={member} expiresAt={member.inviteExpiresAt} />
        ) : (
          <Text variant="caption">
            {t('team.link.unsent', { firstName: getFirstName(member.name) })}
          </Text>
        )}
      </Column>
      <Button
        {...shareAction}
        isDisabled={sendInvite.isPending && isEmailChannel}
        isLoading={sendInvite.isPending && !isEmailChannel}
      />
      <FailureNotice error={sendInvite.error} />
      {sendInvite.isSuccess && isEmailChannel && (
        <Notice
          tone="done"
          icon={MailCheck}
          message={t('team.link.emailSent', { email: member.email })}
        />
      )}
      <Button
        {...emailAction}
        variant="secondary"
        label={
          sendInvite.isError && isEmailChannel ? t('team.link.resendEmail') : emailAction.label
        }
        isLoading={sendInvite.isPending && isEmailChannel}
      />
      <InviteQrCodeButton member={member} />
    </Card>
  );
}
