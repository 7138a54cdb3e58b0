import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { Chip } from './Chip';

interface FilterChipProps {
  /** The title of the sheet. */
  title: string;
  /** The label of the option that removes the filter, such as "All sites". */
  allLabel: string;
  options: Option<string>[];
  value: string | null;
  onOpen?: () => void;
  onChange: (value: string | null) => void;
}

export function FilterChip({
  title,
  allLabel,
  options,
  value,
  onOpen,
  onChange,
}: FilterChipProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        role="button"
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => {
          sheet.onOpen();
          onOpen?.();
        }}
      />
      <OptionSheet<string | null>
        {...sheet}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
