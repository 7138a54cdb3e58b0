import { getFirstName, type Member } from '@tidystamp/domain';
import { Button, Card, Column, FailureNotice, Text } from '@tidystamp/ui';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/queries/useCallable';
import { useOnlineAction } from '../../hooks/useConnection';

export function DisabledAccessCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const setMemberDisabled = useCallable('setMemberDisabled');
  return (
    <Card>
      <Column>
        <Text role="heading" variant="heading">
          {t('team.enable.heading')}
        </Text>
        <Text variant="caption">
          {t('team.enable.message', { firstName: getFirstName(member.name) })}
        </Text>
      </Column>
      <FailureNotice error={setMemberDisabled.error} />
      <Button
        icon={UserCheck}
        label={t('team.enable.action')}
        isLoading={setMemberDisabled.isPending}
        {...requireOnline(() => setMemberDisabled.mutate({ memberId: member.id, disabled: false }))}
      />
    </Card>
  );
}
