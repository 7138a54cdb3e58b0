import type { ReactNode } from 'react';
import { Text } from '../display/Text';
import { spacing } from '../theme/tokens';
import { Row } from './Flex';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactNode {
  return (
    <Row gap="sm" justify="space-between" style={{ marginTop: spacing.xs }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
