import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

/** Lets scrolling content keep the focused field clear of the footer, which follows the keyboard. */
export const FooterHeightContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  banner?: ReactNode;
  /** Fixed to the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** `plain` has one background color and no line above the footer. */
  variant?: 'grouped' | 'plain';
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  variant = 'grouped',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isGrouped = variant === 'grouped';

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {banner}
      <View style={[styles.body, isGrouped && styles.groupedBody]}>
        <View style={[styles.body, styles.centered]}>
          <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        </View>
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[styles.footer, isGrouped && styles.groupedFooter, { paddingBottom: bottom }]}
          >
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.centered, styles.footerContent]}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  body: { flex: 1 },
  groupedBody: { backgroundColor: palette.background },
  centered: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: { backgroundColor: palette.surface },
  groupedFooter: { borderTopWidth: 1, borderColor: palette.divider },
  footerContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
