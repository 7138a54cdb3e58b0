import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { spacing } from '../theme/tokens';
import { createStylesHook } from '../theme/useAppTheme';

interface ScreenHeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Tabs or a search field under the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, actions, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {leading}
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={[styles.title, !leading && styles.titleWithoutLeading]}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** `close` is for a screen that slides up, such as a form. */
export function BackButton({ variant = 'back' }: { variant?: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={variant === 'back' ? ArrowLeft : X}
      label={t(`actions.${variant}`)}
      onPress={navigation.goBack}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { borderBottomWidth: 1, borderColor: palette.divider },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  titleWithoutLeading: { marginLeft: spacing.md },
}));
