import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space of the parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, grow, wrap, style, ...props }: FlexProps): ReactNode {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layoutStyle, style]} />;
}

export function Row({ style, ...props }: FlexProps): ReactNode {
  return <Column align="center" {...props} style={[{ flexDirection: 'row' }, style]} />;
}
