import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../brand/palettes';
import { typography } from '../theme/tokens';
import { usePalette } from '../theme/useAppTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to `textSecondary` for a caption and to `text` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  'aria-live'?: 'polite';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <NativeText
      // Unlike View, React Native's Text does not map `aria-live` to the native prop.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[
        typography[variant],
        { color: palette[colorName], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
