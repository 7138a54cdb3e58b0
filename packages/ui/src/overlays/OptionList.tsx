import { FlashList } from '@shopify/flash-list';
import { matchesSearch } from '@tidystamp/domain';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { SearchInput } from '../forms/SearchInput';
import { Column } from '../layout/Flex';
import { spacing } from '../theme/tokens';

const MAX_UNSEARCHABLE_OPTIONS = 8;

const SELECTION_ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** A heading, shown above the first of consecutive options that share it. */
  group?: string;
  /** Hidden text that the search also matches. */
  keywords?: string;
}

interface OptionListProps<Value> {
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  selectedValues: Value[];
  onPressOption: (value: Value) => void;
}

export function isSearchable(options: unknown[]): boolean {
  return options.length > MAX_UNSEARCHABLE_OPTIONS;
}

export function OptionList<Value>({
  role,
  options,
  selectedValues,
  onPressOption,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation('common');
  const [searchQuery, setSearchQuery] = useState('');
  const matchingOptions = options.filter(({ label, description = '', keywords = '' }) =>
    matchesSearch(`${label} ${description} ${keywords}`, searchQuery),
  );

  function renderOption(option: Option<Value>, index: number): ReactElement {
    const isSelected = selectedValues.includes(option.value);
    const startsGroup =
      option.group !== undefined && option.group !== matchingOptions[index - 1]?.group;
    return (
      <>
        {startsGroup && (
          <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
            {option.group}
          </Text>
        )}
        <Touchable
          role={role}
          aria-checked={isSelected}
          onPress={() => onPressOption(option.value)}
          style={styles.option}
        >
          {option.icon && <Icon icon={option.icon} color="primary" size={22} />}
          <Column grow>
            <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
            {option.description !== undefined && (
              <Text variant="caption">{option.description}</Text>
            )}
          </Column>
          <Icon
            icon={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
            color={isSelected ? 'primary' : 'outline'}
            size={24}
          />
        </Touchable>
      </>
    );
  }

  if (!isSearchable(options)) {
    return (
      <ScrollView>
        {options.map((option, index) => (
          <View key={String(option.value)}>{renderOption(option, index)}</View>
        ))}
      </ScrollView>
    );
  }

  return (
    <>
      <SearchInput label={t('actions.search')} value={searchQuery} onChange={setSearchQuery} />
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => renderOption(item, index)}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.heading}>
            {t('states.noResultsTitle')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    paddingVertical: spacing.sm,
  },
});
