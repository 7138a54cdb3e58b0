import type { NamespaceOf } from '@tidystamp/ui/translations';
import { historyTexts } from './historyTexts';
import { reportTexts } from './reportTexts';
import { resultTexts } from './resultTexts';
import { scannerTexts } from './scannerTexts';
import { settingsTexts } from './settingsTexts';
import { signInTexts } from './signInTexts';
import { todayTexts } from './todayTexts';
import { uploadTexts } from './uploadTexts';

export const companionAreas = {
  history: historyTexts,
  report: reportTexts,
  result: resultTexts,
  scanner: scannerTexts,
  settings: settingsTexts,
  signIn: signInTexts,
  today: todayTexts,
  uploads: uploadTexts,
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    companion: NamespaceOf<typeof companionAreas>;
  }
}
