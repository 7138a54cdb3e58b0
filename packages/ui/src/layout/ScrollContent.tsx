import { use, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/tokens';
import { FooterHeightContext } from './Screen';

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The padded, scrolling body of a detail screen or a form. */
export function ScrollContent({ onRefresh, style, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
