import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  ScrollContent,
  SectionTitle,
  Text,
} from '@tidystamp/ui';
import Plus from 'lucide-react-native/icons/plus';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { InlineQueryFallback } from '../../components/QueryFallback';
import { useSites } from '../../hooks/resources/useRecords';
import { usePendingInvites, useSupervisors } from '../../hooks/resources/useSupervisors';
import { useOnlineAction } from '../../hooks/useConnection';
import type { StackScreenProps } from '../../navigation/routeParams';
import { PendingInviteRow } from './PendingInviteRow';
import { SiteNames } from './SiteNames';

export function SupervisorsScreen({ navigation }: StackScreenProps<'Supervisors'>): ReactNode {
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const sitesQuery = useSites();
  const supervisorsQuery = useSupervisors();
  const invitesQuery = usePendingInvites();
  const sites = sitesQuery.data;
  const supervisors = supervisorsQuery.data;
  const invites = invitesQuery.data;
  const hasRows = Boolean(supervisors?.length || invites?.length);
  const inviteAction = {
    label: t('supervisors.invite.title'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('SupervisorForm', {})),
  };

  function renderContent(): ReactNode {
    if (!sites || !supervisors || !invites) {
      return (
        <InlineQueryFallback
          queries={[sitesQuery, supervisorsQuery, invitesQuery]}
          variant="rows"
        />
      );
    }
    if (!hasRows) {
      return (
        <EmptyState
          icon={UserCog}
          title={t('supervisors.emptyTitle')}
          message={t('supervisors.description')}
          action={inviteAction}
        />
      );
    }
    return (
      <>
        {supervisors.length > 0 && (
          <RowGroup>
            {supervisors.map(({ id, name, email, siteIds }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                hasChevron
                onPress={
                  requireOnline(() => navigation.navigate('SupervisorForm', { userId: id })).onPress
                }
              >
                <Text variant="caption" numberOfLines={1}>
                  {email}
                </Text>
                <SiteNames siteIds={siteIds} sites={sites} />
              </ListRow>
            ))}
          </RowGroup>
        )}
        {invites.length > 0 && (
          <>
            <SectionTitle title={t('supervisors.pendingInvites')} />
            <RowGroup>
              {invites.map((invite) => (
                <PendingInviteRow key={invite.email} invite={invite} sites={sites} />
              ))}
            </RowGroup>
          </>
        )}
      </>
    );
  }

  return (
    <ManagerScreen
      title={t('supervisors.title')}
      navigationButton="back"
      footer={hasRows && <Button {...inviteAction} />}
    >
      <ScrollContent onRefresh={invitesQuery.refetch}>{renderContent()}</ScrollContent>
    </ManagerScreen>
  );
}
