import type { Site, Zone } from '@tidystamp/domain';
import {
  Card,
  Column,
  IconTile,
  RowContent,
  ScrollContent,
  spacing,
  Text,
  useAnnouncement,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ManagerScreen } from '../../components/ManagerScreen';

interface TagScreenLayoutProps {
  site: Site;
  zone: Zone;
  illustration: ReactNode;
  title: string;
  message: string;
  /** The footer's content. */
  children: ReactNode;
}

/** The zone, the current state under it, and that state's actions. */
export function TagScreenLayout({
  site,
  zone,
  illustration,
  title,
  message,
  children,
}: TagScreenLayoutProps): ReactNode {
  const { t } = useTranslation('manager');

  useAnnouncement(title);

  return (
    <ManagerScreen title={t('tags.title')} navigationButton="close" footer={children}>
      <ScrollContent>
        <Card>
          <RowContent
            leading={<IconTile icon={ZONE_TYPE_ICONS[zone.type]} />}
            title={zone.name}
            subtitle={site.name}
          />
        </Card>
        <Column gap="sm" align="center" justify="center" style={styles.status}>
          {illustration}
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        </Column>
      </ScrollContent>
    </ManagerScreen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
  title: { marginTop: spacing.sm },
  message: { width: '100%', maxWidth: 320 },
});
