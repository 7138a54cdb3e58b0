import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BUTTON_HEIGHT } from '../controls/FloatingButton';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/tokens';

/** Within this scroll offset, a row inserted at the top scrolls into view. */
const AUTOSCROLL_THRESHOLD = 80;

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** `cards` puts a gap between items; `rows` joins them, for `RowGroupItem`s. */
  variant?: 'cards' | 'rows';
  hasFloatingButton?: boolean;
}

function CardGap(): ReactNode {
  return <View style={{ height: spacing.md }} />;
}

/** The padded, virtualized body of a list screen. */
export function List<Item>({
  onRefresh,
  variant = 'cards',
  hasFloatingButton = false,
  ...props
}: ListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const buttonClearance = hasFloatingButton ? FLOATING_BUTTON_HEIGHT + spacing.lg : 0;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(onRefresh)}
      ItemSeparatorComponent={variant === 'cards' ? CardGap : undefined}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD }}
      contentContainerStyle={{
        flexGrow: props.data?.length === 0 ? 1 : 0,
        padding: spacing.lg,
        paddingBottom: insets.bottom + spacing.lg + buttonClearance,
      }}
      {...props}
    />
  );
}
