import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface PickerButtonProps extends FieldProps {
  /** The current choice; a prompt shows while it is undefined. */
  valueText: string | undefined;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field that opens a sheet or a picker. Its accessible name is "<label>: <value>". */
export function PickerButton({
  valueText,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation('common');
  const styles = useInputStyles();
  const displayedText = valueText ?? t('actions.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayedText}`}
        onPress={onPress}
        style={[styles.box, styles.pickerBox, fieldProps.error !== undefined && styles.invalidBox]}
      >
        <Text
          color={valueText === undefined ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={styles.pickerText}
        >
          {displayedText}
        </Text>
        <Icon icon={icon} />
      </Touchable>
    </Field>
  );
}
