import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import type { DisclosureProps } from '../hooks/useDisclosure';
import { Row } from '../layout/Flex';
import { spacing } from '../theme/tokens';
import { isSearchable, OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';

export type { Option };

interface OptionSheetProps<Value, Selection> extends DisclosureProps {
  title: string;
  options: Option<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value, Value>): ReactNode {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable(options)}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={[value]}
        onPressOption={selectOption}
      />
    </Sheet>
  );
}

/** Picks any number of options. Each change applies at once. */
export function MultiOptionSheet<Value>({
  options,
  value: selectedValues,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value, Value[]>): ReactNode {
  const { t } = useTranslation('common');
  const areAllSelected = options.every((option) => selectedValues.includes(option.value));

  function toggleOption(toggledValue: Value): void {
    const otherValues = selectedValues.filter((value) => value !== toggledValue);
    onChange(selectedValues.includes(toggledValue) ? otherValues : [...otherValues, toggledValue]);
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable(options)}>
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={selectedValues}
        onPressOption={toggleOption}
      />
      <Row gap="md" align="stretch" style={styles.actions}>
        <Button
          variant="secondary"
          label={t(areAllSelected ? 'actions.selectNone' : 'actions.selectAll')}
          onPress={() => onChange(areAllSelected ? [] : options.map((option) => option.value))}
          style={styles.action}
        />
        <Button label={t('actions.done')} onPress={sheetProps.onClose} style={styles.action} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { flex: 1 },
});
