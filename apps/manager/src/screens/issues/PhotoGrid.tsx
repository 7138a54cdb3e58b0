import { useNavigation } from '@react-navigation/native';
import type { Issue } from '@tidystamp/domain';
import {
  Button,
  Card,
  Column,
  createStylesHook,
  Icon,
  radii,
  Row,
  SectionTitle,
  Text,
  Touchable,
  usePalette,
} from '@tidystamp/ui';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIssuePhotoUrls } from '../../hooks/resources/useIssues';
import { useIsOffline } from '../../hooks/useConnection';
import { IssuePhoto } from './IssuePhoto';

const COLUMN_COUNT = 2;

export function PhotoGrid({ issue }: { issue: Issue }): ReactNode {
  const { t } = useTranslation(['manager', 'common']);
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: urls, isError, refetch } = useIssuePhotoUrls(issue.id);
  const photoCount = issue.photoKeys.length;

  function renderTile(photoIndex: number): ReactNode {
    const url = urls?.[photoIndex];
    const label = t('issues.photoPosition', { number: photoIndex + 1, total: photoCount });
    return (
      <View key={photoIndex} style={styles.tile}>
        {url ? (
          <Touchable
            aria-label={label}
            onPress={() => navigation.navigate('PhotoViewer', { issueId: issue.id, photoIndex })}
            style={styles.tileContent}
          >
            <IssuePhoto url={url} label={label} variant="thumbnail" />
          </Touchable>
        ) : (
          <ActivityIndicator
            aria-label={t('common:states.loading')}
            color={palette.primary}
            style={styles.tileContent}
          />
        )}
      </View>
    );
  }

  function renderBody(): ReactNode {
    if (!urls && (isOffline || isError)) {
      return (
        <Card style={styles.failure}>
          <Icon icon={isOffline ? CloudOff : ImageOff} size={28} />
          <Text color="textSecondary" align="center">
            {t(isOffline ? 'issues.photosOffline' : 'issues.photosFailed')}
          </Text>
          {!isOffline && (
            <Button
              variant="secondary"
              icon={RefreshCw}
              label={t('common:actions.retry')}
              onPress={refetch}
            />
          )}
        </Card>
      );
    }
    return chunk(range(photoCount), COLUMN_COUNT).map((photoIndexes, rowIndex) => (
      <Row key={rowIndex} gap="md" align="stretch" style={styles.row}>
        {photoIndexes.map(renderTile)}
      </Row>
    ));
  }

  return (
    <Column gap="md">
      <SectionTitle title={t('issues.photos')} />
      {renderBody()}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { aspectRatio: COLUMN_COUNT },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: palette.neutralTint,
  },
  tileContent: { flex: 1 },
  failure: { alignItems: 'center' },
}));
