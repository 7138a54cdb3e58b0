import { RowGroup, SectionTitle } from '@tidystamp/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { useDependencies } from '../../hooks/useDependencies';
import { useFailureToast } from '../../hooks/useFailureToast';

/** The links that the build configures. Renders nothing without one. */
export function HelpSection(): ReactNode {
  const { t } = useTranslation('manager');
  const { supportUrl = '', privacyUrl = '' } = useDependencies().buildInfo;
  const showFailureToast = useFailureToast();
  const links = [
    { url: supportUrl, icon: LifeBuoy, title: t('settings.support') },
    { url: privacyUrl, icon: ShieldCheck, title: t('settings.privacy') },
  ].filter(({ url }) => url !== '');

  if (links.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('settings.help')} />
      <RowGroup>
        {links.map(({ url, icon, title }) => (
          <ActionRow
            key={title}
            icon={icon}
            title={title}
            onPress={() => Linking.openURL(url).catch(showFailureToast)}
          />
        ))}
      </RowGroup>
    </>
  );
}
