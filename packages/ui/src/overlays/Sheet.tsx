import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import type { DisclosureProps } from '../hooks/useDisclosure';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';
import { useSheetRegistration } from './SheetHost';
import { useOverlayBounds } from './useOverlayBounds';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 200;

interface SheetProps extends DisclosureProps {
  title: string;
  /** Gives the sheet a fixed height, which a virtualized list inside it needs. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet. Its children render in the nearest `SheetHost` and mount on each opening.
 * Keep a text field's state inside the children: a portal delivers props one render late.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, isFullHeight } = props;
  const { t } = useTranslation('common');
  const styles = useStyles();
  const bounds = useOverlayBounds(MAX_CONTENT_WIDTH);
  const navigation = use(NavigationContext);

  useSheetRegistration(isOpen);

  // A tapped push or an NFC tag opens another screen, which this sheet would cover.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.dismiss')}
        style={styles.modal}
        contentContainerStyle={[
          styles.container,
          bounds,
          isFullHeight && { height: bounds.maxHeight },
        ]}
      >
        <SheetPanel {...props} />
      </Modal>
    </Portal>
  );
}

function SheetPanel({ isOpen, onClose, title, children }: SheetProps): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(isOpen ? 0 : SLIDE_DISTANCE, { duration: SLIDE_DURATION_MS }));
  }, [isOpen, offset]);

  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.sm;
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.panel, { paddingBottom }, slideStyle]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={4} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t('actions.close')} color="textSecondary" onPress={onClose} />
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { alignSelf: 'center', borderRadius: radii.sheet },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.sm },
}));
