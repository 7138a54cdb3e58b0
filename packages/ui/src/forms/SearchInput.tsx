import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { spacing } from '../theme/tokens';
import { TextInput } from './TextInput';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (searchQuery: string) => void;
  autoFocus?: boolean;
}

/** A search field with the margins that it needs under the title of a screen or a sheet. */
export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps): ReactNode {
  const { t } = useTranslation('common');
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        leadingIcon={Search}
        trailing={
          value !== '' && (
            <IconButton
              icon={X}
              label={t('actions.clearSearch')}
              color="textSecondary"
              onPress={() => onChange('')}
            />
          )
        }
      />
    </View>
  );
}
