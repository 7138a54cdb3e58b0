import {
  EmptyState,
  FloatingButton,
  List,
  NoResultsState,
  RowGroupItem,
  ScrollContent,
  SearchInput,
  spacing,
  Touchable,
} from '@tidystamp/ui';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ManagerScreen } from '../../components/ManagerScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useMembers } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import type { DrawerEntryProps } from '../../navigation/routeParams';
import { MemberSummary } from './MemberSummary';
import { searchMembers } from './searchMembers';
import { useLastScanText } from './useLastScanText';

export function TeamScreen({ navigation }: DrawerEntryProps<'Team'>): ReactNode {
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const getLastScanText = useLastScanText();
  const membersQuery = useMembers();
  const members = membersQuery.data;
  const [searchQuery, setSearchQuery] = useState('');
  const addMemberAction = {
    label: t('team.addMember'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('MemberForm', {})),
  };

  function renderBody(): ReactNode {
    if (!members) return <QueryFallback queries={[membersQuery]} variant="rows" count={6} />;
    if (members.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon={Users}
            title={t(isManager ? 'team.emptyTitle' : 'team.supervisorEmptyTitle')}
            message={t(isManager ? 'team.emptyMessage' : 'team.supervisorEmptyMessage')}
            action={isManager ? addMemberAction : undefined}
          />
        </ScrollContent>
      );
    }

    const matches = searchMembers(members, searchQuery);
    return (
      <>
        <List
          variant="rows"
          data={matches}
          keyExtractor={(member) => member.id}
          renderItem={({ item: member, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
              <Touchable
                onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
                style={styles.row}
              >
                <MemberSummary member={member} caption={getLastScanText(member)} />
              </Touchable>
            </RowGroupItem>
          )}
          ListEmptyComponent={<NoResultsState onClearFilters={() => setSearchQuery('')} />}
          maintainVisibleContentPosition={{ disabled: true }}
          onRefresh={membersQuery.refetch}
          hasFloatingButton={isManager}
        />
        {isManager && <FloatingButton {...addMemberAction} />}
      </>
    );
  }

  return (
    <ManagerScreen
      title={t('shell.entries.Team')}
      navigationButton="menu"
      headerContent={
        Boolean(members?.length) && (
          <SearchInput label={t('team.search')} value={searchQuery} onChange={setSearchQuery} />
        )
      }
    >
      {renderBody()}
    </ManagerScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
