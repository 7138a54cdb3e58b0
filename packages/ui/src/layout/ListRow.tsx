import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { Column, Row } from './Flex';

interface RowContentProps {
  title: string;
  /** Truncates a title that has no spaces to wrap at, such as an email. */
  isTitleSingleLine?: boolean;
  subtitle?: string;
  /** Lines under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** The layout of a row without its padding, for use inside a `Card`. */
export function RowContent({
  title,
  isTitleSingleLine = false,
  subtitle,
  children,
  leading,
  trailing,
  hasChevron = false,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Column grow>
        <Text variant="strong" numberOfLines={isTitleSingleLine ? 1 : undefined}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  testID?: string;
}

export function ListRow({ onPress, testID, ...contentProps }: ListRowProps): ReactNode {
  const content = <RowContent {...contentProps} />;
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
