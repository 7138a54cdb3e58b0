import type { AssignedSite } from '@tidystamp/domain';
import type { SiteAgenda } from '@tidystamp/domain/agenda';
import {
  Card,
  Icon,
  IconTile,
  OptionSheet,
  ProgressBar,
  RowContent,
  useDisclosure,
} from '@tidystamp/ui';
import Building2 from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSite } from '../../store/sessionStore';

interface SiteCardProps {
  agenda: SiteAgenda;
  sites: AssignedSite[];
}

/** The selected site's progress. With several sites, it opens a sheet to choose another. */
export function SiteCard({ agenda, sites }: SiteCardProps): ReactNode {
  const { t } = useTranslation('companion');
  const sheet = useDisclosure();
  const { site, doneSlotCount, totalSlotCount } = agenda;
  const hasOtherSites = sites.length > 1;
  const progress = t('today.progress', { doneCount: doneSlotCount, count: totalSlotCount });

  return (
    <>
      <Card onPress={hasOtherSites ? sheet.onOpen : undefined}>
        <RowContent
          leading={<IconTile icon={Building2} />}
          title={site.name}
          subtitle={totalSlotCount > 0 ? progress : t('today.nothingScheduled')}
          trailing={hasOtherSites && <Icon icon={ChevronDown} />}
        />
        {totalSlotCount > 0 && (
          <ProgressBar doneCount={doneSlotCount} totalCount={totalSlotCount} label={progress} />
        )}
      </Card>
      <OptionSheet
        {...sheet}
        title={t('today.chooseSite')}
        options={sites.map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: address ?? undefined,
        }))}
        value={site.id}
        onChange={selectSite}
      />
    </>
  );
}
