import { LANGUAGES } from '@tidystamp/domain';
import {
  IconTile,
  LANGUAGE_NAMES,
  OptionSheet,
  RowGroup,
  SectionTitle,
  spacing,
  SwitchRow,
  useDisclosure,
  useFailureToast,
} from '@tidystamp/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { useAccount } from '../../hooks/account/useAccount';
import { useUpdateProfile } from '../../hooks/account/useProfile';
import { useNotificationPermission } from '../../hooks/device/useNotificationPermission';
import { useIsOffline, useOnlineAction } from '../../hooks/useConnection';
import type { ProfileChanges } from '../../services/profile';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation('manager');
  const { user } = useAccount();
  const requireOnline = useOnlineAction();
  const showFailureToast = useFailureToast();
  const updateProfile = useUpdateProfile();
  const languageSheet = useDisclosure();
  const { permission, enableNotifications } = useNotificationPermission();
  const isPermissionMissing = permission === 'requestable' || permission === 'blocked';
  const isOffline = useIsOffline();

  // The user's listener emits the pending write, so the change shows before the server answers.
  function saveChanges(changes: ProfileChanges): void {
    requireOnline(() => updateProfile.mutate(changes, { onError: showFailureToast })).onPress();
  }

  return (
    <>
      <SectionTitle title={t('settings.preferences')} />
      <RowGroup>
        <ActionRow
          icon={Languages}
          title={t('auth.language')}
          subtitle={LANGUAGE_NAMES[user.language]}
          {...requireOnline(languageSheet.onOpen)}
        />
        <SwitchRow
          leading={<IconTile icon={Bell} tone={isOffline ? 'neutral' : 'primary'} />}
          title={t('settings.alerts')}
          subtitle={t(user.pushEnabled ? 'settings.alertsOn' : 'settings.alertsOff')}
          value={user.pushEnabled}
          onChange={(pushEnabled) => saveChanges({ pushEnabled })}
          style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}
        />
        {user.pushEnabled && isPermissionMissing && (
          <ActionRow
            icon={BellOff}
            tone="due"
            title={t('settings.permission.title')}
            subtitle={t(`settings.permission.${permission}`)}
            onPress={() => enableNotifications().catch(showFailureToast)}
          />
        )}
      </RowGroup>
      <OptionSheet
        {...languageSheet}
        title={t('auth.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={(language) => saveChanges({ language })}
      />
    </>
  );
}
