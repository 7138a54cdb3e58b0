import { parseInviteLink } from '@tidystamp/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraScreen } from '../../components/CameraScreen';
import { useSignIn } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeParams';

export function LinkScannerScreen({ navigation }: StackScreenProps<'LinkScanner'>): ReactNode {
  const { t } = useTranslation('companion');
  const signIn = useSignIn();

  async function acceptLink(payload: string): Promise<boolean> {
    if (parseInviteLink(payload, 'member').status === 'absent') return false;
    // Welcome shows the progress and any failure.
    navigation.goBack();
    await signIn(payload);
    return true;
  }

  return (
    <CameraScreen
      title={t('signIn.scannerTitle')}
      instruction={t('signIn.scannerInstruction')}
      rejectionMessage={t('signIn.notALink')}
      acceptPayload={acceptLink}
    />
  );
}
