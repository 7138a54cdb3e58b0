import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/tokens';

const TOAST_DURATION_MS = 4_000;
/** Keeps the toast above a footer or a floating button. */
const TOAST_BOTTOM_OFFSET = 76;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <KeyboardStickyView style={styles.overlay}>
          <Snackbar
            key={message}
            visible
            duration={TOAST_DURATION_MS}
            onDismiss={() => setMessage(null)}
            pointerEvents="none"
            accessibilityLiveRegion="none"
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            {message}
          </Snackbar>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, bottom: TOAST_BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.control },
});
