import { useNavigation } from '@react-navigation/native';
import { idField, optionalIdField } from '@tidystamp/domain';
import { useEffect, useState } from 'react';
import { object, string, type InferType } from 'yup';
import { useSitesIncludingArchived } from '../hooks/resources/useRecords';
import { useDependencies } from '../hooks/useDependencies';
import type { StackScreenProps } from './routeParams';

const pushDataSchema = object({
  type: string().required().oneOf(['missed', 'issue']),
  siteId: idField,
  zoneId: optionalIdField,
  slotId: optionalIdField,
  issueId: optionalIdField,
}).required();

/**
 * Opens the subject of a tapped push once its site is among the user's sites. A push for another
 * account, or for a site that is no longer assigned, therefore opens nothing.
 */
export function usePushTapNavigation(): void {
  const navigation = useNavigation<StackScreenProps<'Main'>['navigation']>();
  const { notifications } = useDependencies().deviceAdapters;
  const [pushData, setPushData] = useState<InferType<typeof pushDataSchema> | null>(null);
  const site = useSitesIncludingArchived().data?.find(({ id }) => id === pushData?.siteId);

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        if (pushDataSchema.isValidSync(data, { strict: true })) setPushData(data);
      }),
    [notifications],
  );

  useEffect(() => {
    if (!pushData || !site) return;
    const { siteId, zoneId, slotId, issueId } = pushData;
    setPushData(null);

    if (issueId) {
      // `navigate` would reuse an open issue's screen and discard its unsaved note.
      navigation.push('IssueDetail', { issueId });
    } else if (zoneId && slotId && !site.archived) {
      navigation.navigate('ZoneDetail', { siteId, zoneId, missedSlotId: slotId });
    } else {
      navigation.navigate('Main', { screen: 'Alerts', params: { siteId } }, { pop: true });
    }
  }, [navigation, pushData, site]);
}
