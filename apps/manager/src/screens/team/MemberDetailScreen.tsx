import { EmptyState, IconButton, RowGroup, ScrollContent } from '@tidystamp/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { ManagerScreen } from '../../components/ManagerScreen';
import { InlineQueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useMember, useSites } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import type { StackScreenProps } from '../../navigation/routeParams';
import { DisabledAccessCard } from './DisabledAccessCard';
import { MemberAccess } from './MemberAccess';
import { MemberCard } from './MemberCard';
import { useLastScanText } from './useLastScanText';

export function MemberDetailScreen({
  navigation,
  route,
}: StackScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation('manager');
  const { memberId } = route.params;
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const getLastScanText = useLastScanText();
  const sitesQuery = useSites();
  const memberQuery = useMember(memberId);
  const member = memberQuery.data;
  const openForm = (): void => navigation.navigate('MemberForm', { memberId });

  function renderContent(): ReactNode {
    // A manager reads every member, so for them an absent one was just created and is on its way.
    if (!member && memberQuery.isSuccess && !isManager) {
      return (
        <EmptyState
          icon={UserX}
          tone="neutral"
          title={t('team.unavailableTitle')}
          message={t('team.unavailableMessage')}
        />
      );
    }
    if (!member || !sitesQuery.data) {
      return <InlineQueryFallback queries={[memberQuery, sitesQuery]} count={3} />;
    }

    const isDisabled = member.status === 'disabled';
    return (
      <>
        <MemberCard member={member} sites={sitesQuery.data} />
        {isManager && isDisabled && <DisabledAccessCard member={member} />}
        {/* The key discards the result of an email that went to a previous address. */}
        {isManager && !isDisabled && (
          <MemberAccess key={member.email} member={member} onAddEmail={openForm} />
        )}
        <RowGroup>
          <ActionRow
            icon={ScanLine}
            title={t('team.recentScans')}
            subtitle={getLastScanText(member)}
            onPress={() => navigation.navigate('MemberScans', { memberId })}
          />
        </RowGroup>
      </>
    );
  }

  return (
    <ManagerScreen
      title={member?.name ?? t('shell.entries.Team')}
      navigationButton="back"
      actions={
        isManager && (
          <IconButton icon={Pencil} label={t('team.form.editTitle')} {...requireOnline(openForm)} />
        )
      }
    >
      <ScrollContent onRefresh={memberQuery.refetch}>{renderContent()}</ScrollContent>
    </ManagerScreen>
  );
}
