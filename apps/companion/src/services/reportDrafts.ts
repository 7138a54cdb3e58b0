import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit/util';
import { array, object, string, type InferType } from 'yup';

const draftSchema = object({
  issueId: string().required(),
  zoneId: string().defined(),
  text: string().defined(),
  /** Names in the photo store. */
  photos: array(string().required()).required(),
}).required();

export type ReportDraft = InferType<typeof draftSchema>;

function buildDraftKey(memberId: string): string {
  return `reportDraft:${memberId}`;
}

export async function readDraft(memberId: string): Promise<ReportDraft | null> {
  const storedText = await AsyncStorage.getItem(buildDraftKey(memberId));
  const [, draft] = attempt((): unknown => JSON.parse(storedText ?? ''));
  return draftSchema.isValidSync(draft, { strict: true }) ? draft : null;
}

export function writeDraft(memberId: string, draft: ReportDraft): Promise<void> {
  return AsyncStorage.setItem(buildDraftKey(memberId), JSON.stringify(draft));
}

export function removeDraft(memberId: string): Promise<void> {
  return AsyncStorage.removeItem(buildDraftKey(memberId));
}
