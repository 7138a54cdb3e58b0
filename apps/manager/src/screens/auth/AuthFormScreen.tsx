import { BackButton, Screen, ScreenHeader, ScrollContent, spacing } from '@tidystamp/ui';
import type { ReactNode } from 'react';

interface AuthFormScreenProps {
  title: string;
  /** Defaults to the back button. */
  leading?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a form that needs no user record. A missing connection shows as its failure. */
export function AuthFormScreen({
  title,
  leading = <BackButton />,
  footer,
  children,
}: AuthFormScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} leading={leading} />} footer={footer}>
      <ScrollContent style={{ gap: spacing.lg }}>{children}</ScrollContent>
    </Screen>
  );
}
