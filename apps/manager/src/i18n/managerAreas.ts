import type { NamespaceOf } from '@tidystamp/ui/translations';
import { alertTexts } from './alertTexts';
import { authTexts } from './authTexts';
import { issueTexts } from './issueTexts';
import { labelTexts } from './labelTexts';
import { reportTexts } from './reportTexts';
import { scanTexts } from './scanTexts';
import { scheduleTexts } from './scheduleTexts';
import { settingsTexts } from './settingsTexts';
import { setupTexts } from './setupTexts';
import { shellTexts } from './shellTexts';
import { siteTexts } from './siteTexts';
import { supervisorTexts } from './supervisorTexts';
import { tagTexts } from './tagTexts';
import { teamTexts } from './teamTexts';
import { zoneTexts } from './zoneTexts';

export const managerAreas = {
  alerts: alertTexts,
  auth: authTexts,
  issues: issueTexts,
  labels: labelTexts,
  reports: reportTexts,
  scans: scanTexts,
  schedules: scheduleTexts,
  settings: settingsTexts,
  setup: setupTexts,
  shell: shellTexts,
  sites: siteTexts,
  supervisors: supervisorTexts,
  tags: tagTexts,
  team: teamTexts,
  zones: zoneTexts,
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    manager: NamespaceOf<typeof managerAreas>;
  }
}
