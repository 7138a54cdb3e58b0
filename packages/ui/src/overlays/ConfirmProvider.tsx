import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Column } from '../layout/Flex';
import { radii, spacing } from '../theme/tokens';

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
        <Dialog visible onDismiss={() => submitAnswer(false)} style={styles.dialog}>
          <ScrollView>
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
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
