import {
  Button,
  Column,
  LanguageChips,
  Logo,
  Notice,
  Row,
  Screen,
  ScrollContent,
  spacing,
  Text,
  useLanguage,
  usePalette,
} from '@tidystamp/ui';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSignIn } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeParams';
import { selectLanguage, useSessionStore } from '../../store/sessionStore';

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation('companion');
  const language = useLanguage();
  const palette = usePalette();
  const signIn = useSignIn();
  const isSigningIn = useSessionStore((state) => state.isSigningIn);
  const accessFailure = useSessionStore((state) => state.accessFailure);

  async function pasteLink(): Promise<void> {
    await signIn(await getStringAsync().catch(() => ''));
  }

  const footer = (
    <Column gap="md" style={styles.inset}>
      {accessFailure && <Notice message={t(`signIn.failures.${accessFailure}`)} />}
      <Button
        icon={ScanLine}
        label={t('signIn.scanLink')}
        isDisabled={isSigningIn}
        onPress={() => navigation.navigate('LinkScanner')}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('signIn.pasteLink')}
        isDisabled={isSigningIn}
        onPress={pasteLink}
      />
    </Column>
  );

  return (
    <Screen variant="plain" footer={footer}>
      <ScrollContent>
        <Row justify="flex-end" style={styles.inset}>
          <LanguageChips value={language} onChange={selectLanguage} />
        </Row>
        <Column gap="lg" justify="center" style={[styles.inset, styles.introduction]}>
          <Logo size={72} />
          <Text role="heading" variant="display">
            {t('signIn.headline')}
          </Text>
          <Row gap="md" aria-live="polite">
            {isSigningIn && <ActivityIndicator aria-hidden color={palette.primary} />}
            <Text variant="large" color="textSecondary">
              {t(isSigningIn ? 'signIn.signingIn' : 'signIn.introduction')}
            </Text>
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm },
  introduction: { flexGrow: 1 },
});
