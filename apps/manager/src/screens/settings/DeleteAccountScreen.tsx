import { LIMITS } from '@tidystamp/domain';
import { Button, Card, IconTile, RowContent, ScrollContent, spacing, Text } from '@tidystamp/ui';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '../../components/DeleteAccountForm';
import { FormFallbackScreen } from '../../components/FormFallbackScreen';
import { ManagerScreen } from '../../components/ManagerScreen';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecordBeforeDeletion } from '../../hooks/account/useAccountDeletion';
import { useOrganization } from '../../hooks/resources/useRecords';
import type { StackScreenProps } from '../../navigation/routeParams';

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('manager');
  const { user } = useAccount();
  const organizationQuery = useOrganization();
  const organization = useRecordBeforeDeletion(organizationQuery.data);
  const title = t('settings.deletion.title');
  if (!organization) return <FormFallbackScreen title={title} queries={[organizationQuery]} />;

  const organizationName = organization.name;
  const isOwner = organization.ownerUserId === user.id;
  const accountType = isOwner ? 'owner' : 'supervisor';
  return (
    <ManagerScreen title={title} navigationButton="close">
      <ScrollContent style={{ gap: spacing.lg }}>
        <Card>
          <RowContent
            leading={<IconTile icon={TriangleAlert} tone="missed" />}
            title={t(`settings.deletion.${accountType}.heading`, { organizationName })}
          />
          <Text color="textSecondary">
            {t(`settings.deletion.${accountType}.consequence`, { organizationName })}
          </Text>
          {isOwner && (
            <>
              <Button
                variant="secondary"
                icon={Download}
                label={t('settings.deletion.exportFirst')}
                onPress={() =>
                  navigation.popTo('Main', { screen: 'Reports', params: { isFullExport: true } })
                }
              />
              <Text variant="caption">
                {t('settings.deletion.exportHint', { dayCount: LIMITS.reportDays })}
              </Text>
            </>
          )}
        </Card>
        <DeleteAccountForm organizationName={isOwner ? organizationName : undefined} />
      </ScrollContent>
    </ManagerScreen>
  );
}
