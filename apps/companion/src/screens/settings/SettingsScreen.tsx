import {
  Avatar,
  Button,
  Card,
  HelpLinks,
  IconTile,
  LanguageChips,
  RowContent,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  useConfirmation,
  useLanguage,
} from '@tidystamp/ui';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignments } from '../../hooks/useAssignments';
import { useDependencies } from '../../hooks/useDependencies';
import { useSignOut } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useUploads';
import { selectLanguage } from '../../store/sessionStore';

function SignOutButton(): ReactNode {
  const { t } = useTranslation('companion');
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();

  async function confirmSignOut(): Promise<void> {
    const hasUnsentItems = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: hasUnsentItems
        ? t('settings.unsentWarning', { count: unsentCount })
        : t('settings.signOutMessage'),
      confirmLabel: t(hasUnsentItems ? 'settings.signOutAnyway' : 'settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button
      variant="destructiveText"
      icon={LogOut}
      label={t('settings.signOut')}
      onPress={confirmSignOut}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('companion');
  const language = useLanguage();
  const assignments = useAssignments();
  const { buildInfo } = useDependencies();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        {assignments && (
          <Card>
            <RowContent
              leading={<Avatar name={assignments.member.name} size="large" />}
              title={assignments.member.name}
              subtitle={assignments.organizationName}
            />
          </Card>
        )}
        <Card>
          <RowContent leading={<IconTile icon={Languages} />} title={t('settings.language')} />
          <LanguageChips value={language} onChange={selectLanguage} />
        </Card>
        <HelpLinks
          urls={buildInfo}
          supportTitle={t('settings.support')}
          privacyTitle={t('settings.privacy')}
        />
        <SignOutButton />
        <Text variant="caption" align="center">
          {t('settings.version', { version: buildInfo.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
