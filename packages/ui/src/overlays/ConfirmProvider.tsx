import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Column } from '../layout/Flex';
import { radii, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';
import { useOverlayBounds } from './useOverlayBounds';

const MAX_DIALOG_WIDTH = 400;
const DIALOG_WIDTH_FRACTION = 0.88;

interface ConfirmOptions {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolveAnswer: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a dialog and resolves to true when the user confirms. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmProvider ancestor');
  return requestConfirmation;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const bounds = useOverlayBounds(MAX_DIALOG_WIDTH, DIALOG_WIDTH_FRACTION);
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolveAnswer) => setRequest({ ...options, resolveAnswer }));
  }, []);

  function submitAnswer(isConfirmed: boolean): void {
    request?.resolveAnswer(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <Column grow aria-hidden={request !== null} collapsable={false}>
        {children}
      </Column>
      {request && (
        // Paper's Dialog cannot translate the label of its backdrop.
        <Modal
          visible
          onDismiss={() => submitAnswer(false)}
          overlayAccessibilityLabel={t('actions.dismiss')}
          contentContainerStyle={[styles.dialog, bounds]}
        >
          <ScrollView alwaysBounceVertical={false}>
            <View role="alertdialog" aria-label={request.title} style={styles.content}>
              <Text role="heading" variant="title">
                {request.title}
              </Text>
              <Text color="textSecondary" style={styles.message}>
                {request.message}
              </Text>
              <Button
                variant={request.isDestructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => submitAnswer(true)}
              />
              <Button
                variant="text"
                label={request.cancelLabel ?? t('actions.cancel')}
                onPress={() => submitAnswer(false)}
              />
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: { alignSelf: 'center', borderRadius: radii.sheet, backgroundColor: palette.surface },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
