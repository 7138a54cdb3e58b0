import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { Icon } from '../display/Icon';
import { usePalette } from '../theme/useAppTheme';
import { useInputStyles } from './useInputStyles';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  leadingIcon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  isInvalid = false,
  leadingIcon,
  trailing,
  onBlur,
  ...inputProps
}: TextInputProps): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {leadingIcon && (
        <View style={styles.leadingIcon}>
          <Icon icon={leadingIcon} />
        </View>
      )}
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}
