import type { ComponentProps, ReactNode } from 'react';
import { ManagerScreen } from './ManagerScreen';
import { QueryFallback } from './QueryFallback';

interface FormFallbackScreenProps extends ComponentProps<typeof QueryFallback> {
  title: string;
}

/** What a form shows until the records for its default values have loaded. */
export function FormFallbackScreen({
  title,
  ...fallbackProps
}: FormFallbackScreenProps): ReactNode {
  return (
    <ManagerScreen title={title} navigationButton="close">
      <QueryFallback variant="rows" {...fallbackProps} />
    </ManagerScreen>
  );
}
