import { isValidationCode } from '@tidystamp/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../display/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Column } from '../layout/Flex';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A schema's validation code, or a sentence that is already translated. */
  error?: string;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const { t } = useTranslation('common');
  const errorMessage = error && isValidationCode(error) ? t(`validation.${error}`) : error;
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" color="missed">
          {errorMessage}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}
