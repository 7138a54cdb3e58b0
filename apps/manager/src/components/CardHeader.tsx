import { Column, Row, spacing, Text } from '@tidystamp/ui';
import type { ReactNode } from 'react';

const LINE_GAP = 2;

interface CardHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Beside a short title, and under a long one. */
  badge: ReactNode;
}

export function CardHeader({ leading, title, subtitle, badge }: CardHeaderProps): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Column grow style={{ gap: LINE_GAP }}>
        <Row wrap justify="space-between" style={{ columnGap: spacing.sm, rowGap: LINE_GAP }}>
          <Text variant="strong">{title}</Text>
          {badge}
        </Row>
        <Text variant="caption">{subtitle}</Text>
      </Column>
    </Row>
  );
}
