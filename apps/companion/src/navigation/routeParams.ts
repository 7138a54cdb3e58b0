import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReportDraft } from '../services/reportDrafts';

export type TabParams = {
  Today: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  LinkScanner: undefined;
  Home: undefined;
  Scanner: undefined;
  /** `scanId` is null when the scan could not be stored. */
  ScanResult: { scanId: string | null; isDuplicate: boolean };
  ReportProblem: { zoneId?: string; draft?: ReportDraft };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;
export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
