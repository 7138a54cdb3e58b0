import { Column, Row, spacing, Text } from '@tidystamp/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UploadStatus } from '../services/uploads/uploadItems';
import { UploadBadge } from './UploadBadge';

interface UploadRowProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  subtitle: string;
  status: UploadStatus | null;
  testID: string;
}

/** A list row whose badge moves under the text when both do not fit. Children span both. */
export function UploadRow({
  leading,
  title,
  subtitle,
  status,
  testID,
  children,
}: UploadRowProps): ReactNode {
  return (
    <Row testID={testID} gap="md" align="flex-start" style={styles.row}>
      {leading}
      <Column grow gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Column style={styles.texts}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{subtitle}</Text>
          </Column>
          {status && <UploadBadge status={status} />}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { maxWidth: '100%' },
});
