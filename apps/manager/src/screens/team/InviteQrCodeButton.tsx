import { getFirstName, type Member } from '@tidystamp/domain';
import { Button, FailureNotice, Sheet, spacing, Text, useDisclosure } from '@tidystamp/ui';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QrCode } from '../../components/QrCode';
import { useCallable } from '../../hooks/queries/useCallable';
import { useOnlineAction } from '../../hooks/useConnection';

const QR_CODE_SIZE = 264;

export function InviteQrCodeButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const sheet = useDisclosure();
  const createInvite = useCallable('createMemberInvite');
  const firstName = getFirstName(member.name);

  return (
    <>
      <FailureNotice error={createInvite.error} />
      <Button
        variant="text"
        icon={QrCodeIcon}
        label={t('team.link.showQrCode')}
        isLoading={createInvite.isPending}
        {...requireOnline(() =>
          createInvite.mutate({ memberId: member.id }, { onSuccess: sheet.onOpen }),
        )}
      />
      <Sheet {...sheet} title={t('team.link.qrCodeTitle', { firstName })}>
        <ScrollView contentContainerStyle={styles.content}>
          {createInvite.data && (
            <QrCode
              value={createInvite.data.url}
              size={QR_CODE_SIZE}
              label={t('team.link.qrCodeLabel')}
            />
          )}
          <Text color="textSecondary" align="center">
            {t('team.link.qrCodeHint', { firstName })}
          </Text>
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
});
