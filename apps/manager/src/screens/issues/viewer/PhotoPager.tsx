import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from './viewerGeometry';
import { ZoomablePhoto } from './ZoomablePhoto';

/** How far a drag moves past the first or last photo, in pages. */
const MAX_OVERSCROLL = 0.15;

interface PhotoPagerProps {
  urls: string[];
  photoIndex: number;
  onPhotoIndexChange: (photoIndex: number) => void;
}

export function PhotoPager({ urls, photoIndex, onPhotoIndexChange }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation('manager');
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const pageWidth = viewport.width;
  const lastIndex = urls.length - 1;
  const pagePosition = useSharedValue(photoIndex);
  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * pageWidth }],
  }));

  useEffect(() => {
    pagePosition.set(withTiming(photoIndex));
  }, [pagePosition, photoIndex]);

  const handleSwipeMove = (translationX: number): void => {
    'worklet';
    const position = photoIndex - translationX / pageWidth;
    pagePosition.set(clamp(position, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
  };

  const handleSwipeEnd = (pageStep: number): void => {
    'worklet';
    const nextIndex = clamp(photoIndex + pageStep, 0, lastIndex);
    pagePosition.set(withTiming(nextIndex));
    scheduleOnRN(onPhotoIndexChange, nextIndex);
  };

  return (
    <View
      testID="photo-viewer"
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {pageWidth > 0 && (
        <Animated.View style={[styles.pages, { width: pageWidth * urls.length }, pagesStyle]}>
          {urls.map((url, index) => (
            <ZoomablePhoto
              key={index}
              url={url}
              label={t('issues.photoPosition', { number: index + 1, total: urls.length })}
              viewport={viewport}
              isCurrent={index === photoIndex}
              onSwipeMove={handleSwipeMove}
              onSwipeEnd={handleSwipeEnd}
            />
          ))}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pages: { position: 'absolute', flexDirection: 'row' },
});
