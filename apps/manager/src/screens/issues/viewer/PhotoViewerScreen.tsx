import {
  BackButton,
  createStylesHook,
  DarkThemeProvider,
  IconButton,
  MIN_TOUCH_SIZE,
  Row,
  ScreenHeader,
  spacing,
  Text,
} from '@tidystamp/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { QueryFallback } from '../../../components/QueryFallback';
import { useIssuePhotoUrls } from '../../../hooks/resources/useIssues';
import type { StackParams, StackScreenProps } from '../../../navigation/routeParams';
import { PhotoPager } from './PhotoPager';

export function PhotoViewerScreen({ route }: StackScreenProps<'PhotoViewer'>): ReactNode {
  return (
    <DarkThemeProvider>
      <PhotoViewer {...route.params} />
    </DarkThemeProvider>
  );
}

function PhotoViewer({ issueId, photoIndex: initialIndex }: StackParams['PhotoViewer']): ReactNode {
  const { t } = useTranslation('manager');
  const styles = useStyles();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const urlsQuery = useIssuePhotoUrls(issueId);
  const urls = urlsQuery.data;
  const title = urls
    ? t('issues.photoPosition', { number: photoIndex + 1, total: urls.length })
    : t('issues.photos');

  function renderBody(): ReactNode {
    if (!urls) return <QueryFallback queries={[urlsQuery]} count={1} />;
    const lastIndex = urls.length - 1;
    return (
      <>
        <PhotoPager urls={urls} photoIndex={photoIndex} onPhotoIndexChange={setPhotoIndex} />
        <Row gap="sm" style={styles.toolbar}>
          {lastIndex > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t('issues.previousPhoto')}
              isDimmed={photoIndex === 0}
              onPress={() => setPhotoIndex(Math.max(0, photoIndex - 1))}
            />
          )}
          <Text variant="caption" align="center" style={styles.hint}>
            {t('issues.zoomHint')}
          </Text>
          {lastIndex > 0 && (
            <IconButton
              icon={ChevronRight}
              label={t('issues.nextPhoto')}
              isDimmed={photoIndex === lastIndex}
              onPress={() => setPhotoIndex(Math.min(lastIndex, photoIndex + 1))}
            />
          )}
        </Row>
      </>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenHeader title={title} leading={<BackButton variant="close" />} />
      {renderBody()}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.black },
  toolbar: { minHeight: MIN_TOUCH_SIZE, margin: spacing.xs },
  hint: { flex: 1 },
}));
