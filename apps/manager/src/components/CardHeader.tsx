import { Column, IconTile, Row, spacing, Text } from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

interface CardHeaderProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Beside a short title, and under a long one. */
  badge: ReactNode;
}

export function CardHeader({ icon, title, subtitle, badge }: CardHeaderProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column grow>
        <Row wrap justify="space-between" style={{ columnGap: spacing.sm, rowGap: 2 }}>
          <Text variant="strong">{title}</Text>
          {badge}
        </Row>
        <Text variant="caption">{subtitle}</Text>
      </Column>
    </Row>
  );
}
