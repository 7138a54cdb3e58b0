import { createI18n } from '@tidystamp/ui';
import { managerAreas } from '../../i18n/managerAreas';
import { buildSchedule } from '../../testSupport/records';
import { formatScheduleSentence } from './scheduleSentence';

const nightShift = {
  daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
  windowStart: '22:30',
  windowEnd: '02:00',
  endsNextDay: true,
  intervalMin: null,
  zoneIds: ['lobby'],
};

test.each([
  [
    'Mon–Fri, 8\u00a0AM–6\u00a0PM,\nevery 2 hours, 4 zones',
    'en',
    { zoneIds: ['a', 'b', 'c', 'd'] },
  ],
  ['Mon–Fri, 8\u00a0AM–6\u00a0PM,\nevery 90 min, no zones', 'en', { intervalMin: 90, zoneIds: [] }],
  ['Every day, 10:30\u00a0PM–2\u00a0AM next day,\nonce, 1 zone', 'en', nightShift],
  ['Lun–vie, 8:00–18:00,\ncada hora, 2 zonas', 'es', { intervalMin: 60, zoneIds: ['a', 'b'] }],
  ['Todos los días, 22:30–2:00 del día siguiente,\nuna vez, 1 zona', 'es', nightShift],
])('formats %j', (expectedSentence, language, overrides) => {
  const t = createI18n('manager', managerAreas, language).getFixedT(language, 'manager');

  expect(formatScheduleSentence(buildSchedule(overrides), t, language)).toBe(expectedSentence);
});
