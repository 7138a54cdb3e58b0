import { LIMITS } from '@tidystamp/domain';
import {
  Button,
  Column,
  createStylesHook,
  Field,
  IconButton,
  Notice,
  radii,
  Row,
  spacing,
} from '@tidystamp/ui';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { usePhotoUri, type ReportPhotos } from '../../hooks/usePhotos';

interface PhotoPreviewProps {
  name: string;
  photoNumber: number;
  onRemove: () => void;
}

function PhotoPreview({ name, photoNumber, onRemove }: PhotoPreviewProps): ReactNode {
  const { t } = useTranslation('companion');
  const styles = useStyles();
  const uri = usePhotoUri(name);
  return (
    <View style={styles.preview}>
      <Image
        accessible
        accessibilityLabel={t('report.photo', { photoNumber })}
        source={uri}
        cachePolicy="none"
        style={styles.image}
      />
      <View style={styles.removeButton}>
        <IconButton
          icon={X}
          color="white"
          label={t('report.removePhoto', { photoNumber })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export function PhotoField({
  photoNames,
  isAdding,
  failure,
  addPhotos,
  removePhoto,
}: ReportPhotos): ReactNode {
  const { t } = useTranslation(['companion', 'common']);
  const styles = useStyles();
  const { openAppSettings } = useDependencies().deviceAdapters;
  const limit = LIMITS.photosPerIssue;
  const sourceButtonProps = {
    variant: 'secondary',
    isDisabled: isAdding,
    style: styles.sourceButton,
  } as const;

  return (
    <Field label={t('report.photos', { photoCount: photoNames.length, limit })}>
      <Column gap="sm">
        {photoNames.length > 0 && (
          <View style={styles.grid}>
            {photoNames.map((name, index) => (
              <PhotoPreview
                key={name}
                name={name}
                photoNumber={index + 1}
                onRemove={() => removePhoto(name)}
              />
            ))}
          </View>
        )}
        <Row wrap gap="sm">
          <Button
            {...sourceButtonProps}
            icon={Camera}
            label={t('report.takePhoto')}
            onPress={() => addPhotos('camera')}
          />
          <Button
            {...sourceButtonProps}
            icon={Images}
            label={t('report.choosePhotos')}
            onPress={() => addPhotos('library')}
          />
        </Row>
        {failure && <Notice message={t(`report.photoFailures.${failure}`, { limit })} />}
        {failure === 'camera_denied' && (
          <Button
            variant="text"
            label={t('common:actions.openSettings')}
            onPress={openAppSettings}
          />
        )}
      </Column>
    </Field>
  );
}

const useStyles = createStylesHook((palette) => ({
  sourceButton: { flexGrow: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  preview: {
    width: '49%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.neutralTint,
  },
  image: { flex: 1 },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.backdrop,
  },
}));
