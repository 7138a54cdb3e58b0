import {
  BackButton,
  DarkThemeProvider,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '@tidystamp/ui';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useDependencies } from '../hooks/useDependencies';
import { CodeReader, type CodeReaderOptions } from './CodeReader';

interface CameraScreenProps extends CodeReaderOptions {
  title: string;
  footer?: ReactNode;
}

/** A full-screen QR reader with its torch, and what to do when the camera is unavailable. */
export function CameraScreen({ title, footer, ...readerOptions }: CameraScreenProps): ReactNode {
  const { t } = useTranslation(['companion', 'common']);
  const { openAppSettings } = useDependencies().deviceAdapters;
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const cameraStatus = hasCameraError ? 'failed' : permission;

  const recoveryActions = {
    requestable: { label: t('scanner.allowCamera'), onPress: requestPermission },
    blocked: { label: t('common:actions.openSettings'), onPress: openAppSettings },
    failed: { label: t('common:actions.retry'), onPress: () => setHasCameraError(false) },
  };
  const torchButton = cameraStatus === 'granted' && (
    <IconButton
      icon={isTorchOn ? FlashlightOff : Flashlight}
      label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <DarkThemeProvider>
      <Screen
        header={
          <ScreenHeader
            title={title}
            leading={<BackButton variant="close" />}
            actions={torchButton}
          />
        }
        footer={footer}
      >
        {cameraStatus === 'granted' && (
          <CodeReader
            {...readerOptions}
            isTorchOn={isTorchOn}
            onError={() => setHasCameraError(true)}
          />
        )}
        {cameraStatus !== 'granted' && cameraStatus !== undefined && (
          <ScrollContent>
            <EmptyState
              icon={cameraStatus === 'requestable' ? Camera : CameraOff}
              title={t(`scanner.camera.${cameraStatus}.title`)}
              message={t(`scanner.camera.${cameraStatus}.message`)}
              action={recoveryActions[cameraStatus]}
            />
          </ScrollContent>
        )}
      </Screen>
    </DarkThemeProvider>
  );
}
