import { LANGUAGES, type Language } from '@tidystamp/domain';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../i18n/translations';
import { Row } from '../layout/Flex';
import { Chip } from './Chip';

interface LanguageChipsProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageChips({ value, onChange }: LanguageChipsProps): ReactNode {
  return (
    <Row role="radiogroup" gap="sm">
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </Row>
  );
}
