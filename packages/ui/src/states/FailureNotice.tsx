import type { ReactNode } from 'react';
import { Notice } from '../display/Notice';
import { useFailureMessage } from '../i18n/useFailureMessage';

/** The translated sentence for a failed request. Renders nothing without an error. */
export function FailureNotice({ error }: { error: unknown }): ReactNode {
  const getFailureMessage = useFailureMessage();
  return error ? <Notice message={getFailureMessage(error)} /> : null;
}
