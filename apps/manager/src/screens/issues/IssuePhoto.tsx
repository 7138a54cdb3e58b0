import { Column, Icon, spacing, Text } from '@tidystamp/ui';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface IssuePhotoProps {
  url: string;
  label: string;
  /** A `thumbnail` is cropped and downscaled; a `full` photo keeps every pixel for zooming. */
  variant: 'thumbnail' | 'full';
  onLoad?: ImageProps['onLoad'];
}

/** Fills its parent with the photo, or with a message when the photo cannot be decoded. */
export function IssuePhoto({ url, label, variant, onLoad }: IssuePhotoProps): ReactNode {
  const { t } = useTranslation('manager');
  const [hasFailed, setHasFailed] = useState(false);
  const isThumbnail = variant === 'thumbnail';

  if (hasFailed) {
    return (
      <Column grow gap="sm" align="center" justify="center" style={{ padding: spacing.sm }}>
        <Icon icon={ImageOff} size={28} />
        <Text variant="caption" align="center">
          {t('issues.photoFailed')}
        </Text>
      </Column>
    );
  }
  return (
    <Image
      source={{ uri: url }}
      accessible={!isThumbnail}
      accessibilityLabel={label}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      allowDownscaling={isThumbnail}
      // The default disk cache would keep the photo after a sign-out.
      cachePolicy="none"
      onLoad={onLoad}
      onError={() => setHasFailed(true)}
      style={{ flex: 1 }}
    />
  );
}
