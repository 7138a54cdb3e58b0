import { getLocalDate, type Language, type LocalDate, type Site } from '@tidystamp/domain';
import {
  EmptyState,
  LanguageChips,
  Row,
  ScrollContent,
  Text,
  useCurrentTime,
  useLanguage,
} from '@tidystamp/ui';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useReportPreview } from '../../hooks/documents/useReports';
import { useSitesIncludingArchived } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import type { DrawerEntryProps } from '../../navigation/routeParams';
import type { ReportFormat } from '../../services/reportGeneration';
import { FormatCards } from './FormatCards';
import { PreviewCard } from './PreviewCard';
import { getPeriodRange, RangeChips, type ReportPeriod } from './RangeChips';
import { ReportFooter } from './ReportFooter';
import { SitePicker } from './SitePicker';
import { EVERY_SITE, useSiteChoices, type SiteChoice } from './useSiteChoices';

interface ReportOptions {
  /** The first active site applies while this matches no choice. */
  siteChoiceValue?: string;
  period: ReportPeriod;
  format: ReportFormat;
  /** The app's language applies until the user picks one. */
  language?: Language;
}

const DEFAULT_OPTIONS: ReportOptions = { period: 'last7Days', format: 'pdf' };
const FULL_EXPORT_OPTIONS: ReportOptions = {
  siteChoiceValue: EVERY_SITE,
  period: 'longest',
  format: 'xlsx',
};

export function ReportsScreen({ navigation, route }: DrawerEntryProps<'Reports'>): ReactNode {
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const sitesQuery = useSitesIncludingArchived();
  const siteChoices = useSiteChoices(sitesQuery.data ?? []);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const isFullExport = route.params?.isFullExport;

  // The drawer keeps this screen mounted, so the parameter is cleared for its next use.
  useEffect(() => {
    if (!isFullExport) return;
    setOptions(FULL_EXPORT_OPTIONS);
    navigation.setParams({ isFullExport: false });
  }, [isFullExport, navigation]);

  const firstActiveSite = sitesQuery.data?.find((site) => !site.archived);
  const siteChoice =
    siteChoices.find((choice) => choice.value === options.siteChoiceValue) ??
    siteChoices.find((choice) => choice.value === firstActiveSite?.id) ??
    siteChoices[0];

  if (siteChoice) {
    return (
      <ReportForm
        siteChoices={siteChoices}
        siteChoice={siteChoice}
        options={options}
        onChange={(changes) => setOptions((previous) => ({ ...previous, ...changes }))}
      />
    );
  }

  const addSiteAction = {
    label: t('sites.addSite'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('SiteForm', {})),
  };
  return (
    <ManagerScreen title={t('shell.entries.Reports')} navigationButton="menu">
      {sitesQuery.data ? (
        <ScrollContent>
          <EmptyState
            icon={FileText}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
            action={isManager ? addSiteAction : undefined}
          />
        </ScrollContent>
      ) : (
        <QueryFallback queries={[sitesQuery]} count={3} />
      )}
    </ManagerScreen>
  );
}

/** The current date at the site that is furthest ahead, so that no site's newest scans are cut. */
function getLatestLocalDate(sites: Site[], now: Date): LocalDate {
  return sites
    .map((site) => getLocalDate(now, site.timeZone))
    .reduce((latestDate, localDate) => (localDate > latestDate ? localDate : latestDate));
}

interface ReportFormProps {
  siteChoices: SiteChoice[];
  siteChoice: SiteChoice;
  options: ReportOptions;
  onChange: (changes: Partial<ReportOptions>) => void;
}

function ReportForm({ siteChoices, siteChoice, options, onChange }: ReportFormProps): ReactNode {
  const { t } = useTranslation('manager');
  const appLanguage = useLanguage();
  const { period, format, language = appLanguage } = options;
  const { sites } = siteChoice;
  const today = getLatestLocalDate(sites, useCurrentTime());
  const range = getPeriodRange(period, today);
  const previewQuery = useReportPreview(sites, range);

  return (
    <ManagerScreen
      title={t('shell.entries.Reports')}
      navigationButton="menu"
      footer={<ReportFooter request={{ sites, range, format, language }} />}
    >
      <ScrollContent onRefresh={previewQuery.refetch}>
        <SitePicker
          choices={siteChoices}
          selectedChoice={siteChoice}
          onChange={(value) => onChange({ siteChoiceValue: value })}
        />
        <RangeChips
          period={period}
          today={today}
          onChange={(value) => onChange({ period: value })}
        />
        <PreviewCard query={previewQuery} range={range} />
        <FormatCards value={format} onChange={(value) => onChange({ format: value })} />
        <Row wrap justify="space-between">
          <Text variant="label">{t('reports.language')}</Text>
          <LanguageChips value={language} onChange={(value) => onChange({ language: value })} />
        </Row>
      </ScrollContent>
    </ManagerScreen>
  );
}
