import {
  Avatar,
  Button,
  Card,
  HelpLinks,
  RowContent,
  RowGroup,
  ScrollContent,
  SectionTitle,
  Text,
  useConfirmation,
} from '@tidystamp/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { ManagerScreen } from '../../components/ManagerScreen';
import { useAccount } from '../../hooks/account/useAccount';
import { useSignOut } from '../../hooks/account/useSession';
import { useOrganization } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import { useDependencies } from '../../hooks/useDependencies';
import type { DrawerEntryProps } from '../../navigation/routeParams';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen({ navigation }: DrawerEntryProps<'Settings'>): ReactNode {
  const { t } = useTranslation('manager');
  const { user, isManager } = useAccount();
  const { buildInfo } = useDependencies();
  const organization = useOrganization().data;
  const requireOnline = useOnlineAction();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const roleName = t(`shell.roles.${user.role}`);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutQuestion'),
      message: t('settings.signOutConsequence'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ManagerScreen title={t('shell.entries.Settings')} navigationButton="menu">
      <ScrollContent>
        <Card onPress={requireOnline(() => navigation.navigate('ProfileForm')).onPress}>
          <RowContent
            leading={<Avatar name={user.name} size="large" />}
            title={user.name}
            hasChevron
          >
            <Text variant="caption" numberOfLines={1}>
              {user.email}
            </Text>
            <Text variant="caption">
              {organization ? `${roleName} · ${organization.name}` : roleName}
            </Text>
          </RowContent>
        </Card>
        {isManager && (
          <RowGroup>
            <ActionRow
              icon={UserCog}
              title={t('supervisors.title')}
              subtitle={t('settings.supervisorsSubtitle')}
              onPress={() => navigation.navigate('Supervisors')}
            />
          </RowGroup>
        )}
        <PreferencesSection />
        <SectionTitle title={t('settings.account')} />
        <RowGroup>
          <ActionRow
            icon={KeyRound}
            title={t('settings.password.title')}
            {...requireOnline(() => navigation.navigate('PasswordForm'))}
          />
          <ActionRow
            icon={Trash}
            tone="missed"
            title={t('settings.deletion.title')}
            {...requireOnline(() => navigation.navigate('DeleteAccount'))}
          />
        </RowGroup>
        <HelpLinks
          heading={<SectionTitle title={t('settings.help')} />}
          urls={buildInfo}
          supportTitle={t('settings.support')}
          privacyTitle={t('settings.privacy')}
        />
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('auth.signOut')}
          onPress={confirmSignOut}
        />
        <Text variant="caption" align="center">
          {t('settings.version', { version: buildInfo.version })}
        </Text>
      </ScrollContent>
    </ManagerScreen>
  );
}
