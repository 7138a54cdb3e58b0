import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useFailureToast } from '../hooks/useFailureToast';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { IconTile } from './IconTile';

interface HelpLinksProps {
  urls: { supportUrl?: string; privacyUrl?: string };
  supportTitle: string;
  privacyTitle: string;
  heading?: ReactNode;
}

/** The links that the build configures. Renders nothing without one. */
export function HelpLinks({
  urls,
  supportTitle,
  privacyTitle,
  heading,
}: HelpLinksProps): ReactNode {
  const showFailureToast = useFailureToast();
  const links = [
    { url: urls.supportUrl ?? '', icon: LifeBuoy, title: supportTitle },
    { url: urls.privacyUrl ?? '', icon: ShieldCheck, title: privacyTitle },
  ].filter(({ url }) => url !== '');

  if (links.length === 0) return null;
  return (
    <>
      {heading}
      <RowGroup>
        {links.map(({ url, icon, title }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} />}
            title={title}
            hasChevron
            onPress={() => Linking.openURL(url).catch(showFailureToast)}
          />
        ))}
      </RowGroup>
    </>
  );
}
