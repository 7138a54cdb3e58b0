import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IssuePhoto } from '../IssuePhoto';
import { useZoomGesture, type SwipeHandlers } from './useZoomGesture';
import { IDENTITY_TRANSFORM, type Size } from './viewerGeometry';

interface ZoomablePhotoProps extends SwipeHandlers {
  url: string;
  label: string;
  viewport: Size;
  isCurrent: boolean;
}

export function ZoomablePhoto({
  url,
  label,
  viewport,
  isCurrent,
  ...swipeHandlers
}: ZoomablePhotoProps): ReactNode {
  const [photoSize, setPhotoSize] = useState(viewport);
  const { gesture, transform } = useZoomGesture(photoSize, viewport, swipeHandlers);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isCurrent) transform.set(IDENTITY_TRANSFORM);
  }, [isCurrent, transform]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-hidden={!isCurrent} style={[styles.page, viewport]}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <IssuePhoto
            url={url}
            label={label}
            variant="full"
            onLoad={({ source }) => setPhotoSize({ width: source.width, height: source.height })}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
