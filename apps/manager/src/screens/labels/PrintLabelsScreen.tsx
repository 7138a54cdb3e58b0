import type { Site, Zone } from '@tidystamp/domain';
import {
  Button,
  EmptyState,
  FailureNotice,
  MultiOptionSheet,
  PickerButton,
  ScrollContent,
  useDisclosure,
} from '@tidystamp/ui';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAccount } from '../../hooks/account/useAccount';
import { useShareLabels } from '../../hooks/documents/useLabels';
import { useSite, useZones } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import type { StackScreenProps } from '../../navigation/routeParams';
import { LabelSheetPreview } from './LabelSheetPreview';

export function PrintLabelsScreen({
  navigation,
  route,
}: StackScreenProps<'PrintLabels'>): ReactNode {
  const { siteId } = route.params;
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const siteQuery = useSite(siteId);
  const zonesQuery = useZones(siteId);
  const site = siteQuery.data;
  const zones = zonesQuery.data;

  if (!site || site.archived || !zones) {
    const queries = [siteQuery, zonesQuery];
    return (
      <UnavailableScreen title={t('labels.title')} navigationButton="back" queries={queries} />
    );
  }
  if (zones.length > 0) return <LabelForm site={site} zones={zones} />;

  const addZonesAction = {
    label: t('labels.addZones'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('ZoneListForm', { siteId })),
  };
  return (
    <ManagerScreen title={t('labels.title')} navigationButton="back">
      <ScrollContent>
        <EmptyState
          icon={Printer}
          title={t('labels.emptyTitle')}
          message={t('labels.emptyMessage')}
          action={isManager ? addZonesAction : undefined}
        />
      </ScrollContent>
    </ManagerScreen>
  );
}

function LabelForm({ site, zones }: { site: Site; zones: Zone[] }): ReactNode {
  const { t } = useTranslation('manager');
  const shareLabels = useShareLabels();
  const sheet = useDisclosure();
  // Null selects every zone, also one that arrives after the screen opened.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedZones = zones.filter((zone) => selectedIds?.includes(zone.id) ?? true);
  const selectedCount = selectedZones.length;

  function describeSelection(): string | undefined {
    const zoneCount = zones.length;
    if (selectedCount <= 1) return selectedZones[0]?.name;
    if (selectedCount === zoneCount) return t('labels.allZones', { zoneCount });
    return t('labels.someZones', { selectedCount, zoneCount });
  }

  return (
    <ManagerScreen
      title={t('labels.title')}
      navigationButton="back"
      footer={
        <>
          <FailureNotice error={shareLabels.error} />
          <Button
            label={t('labels.print', { count: selectedCount })}
            icon={Printer}
            isDisabled={selectedCount === 0}
            isLoading={shareLabels.isPending}
            onPress={() => shareLabels.mutate({ site, zones: selectedZones })}
          />
        </>
      }
    >
      <ScrollContent>
        <PickerButton
          label={t('labels.siteZones', { siteName: site.name })}
          valueText={describeSelection()}
          error={selectedCount === 0 ? t('labels.noSelection') : undefined}
          onPress={sheet.onOpen}
        />
        {selectedCount > 0 && <LabelSheetPreview zones={selectedZones} />}
      </ScrollContent>
      <MultiOptionSheet
        {...sheet}
        title={t('labels.zones')}
        options={zones.map((zone) => ({ value: zone.id, label: zone.name }))}
        value={selectedZones.map((zone) => zone.id)}
        onChange={setSelectedIds}
      />
    </ManagerScreen>
  );
}
