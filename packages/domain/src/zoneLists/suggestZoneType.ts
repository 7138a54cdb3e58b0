import type { ZoneType } from '../records';
import { getSearchKey } from '../text/normalization';

/** Matched against a search key, in order: "Lobby restroom" and "Baño del lobby" are restrooms. */
const TYPE_PATTERNS: [ZoneType, RegExp][] = [
  [
    'restroom',
    /\b((rest|bath|wash) ?room|toilet|lavator(y|ie)|w\.?c|(wo)?men['’]?s room|ladies['’]? room|bano|sanitario|lavabo)s?\b|^aseos?\b/,
  ],
  [
    'locker_room',
    /\b(locker|(changing|dressing) room|shower|vestidor(es)?|vestuario|vestier|casillero|ducha|regadera)s?\b/,
  ],
  ['kitchen', /\b(kitchen|kitchenette|pantry|cocina|cocineta)s?\b/],
  [
    'break_room',
    /\b((break|lunch|staff) ?room|lounge|canteen|cafeteria|descanso|comedor(es)?)s?\b/,
  ],
  [
    'lobby',
    /\b(lobby|lobbie|reception|entrance|foyer|front desk|waiting (room|area)|vestibulo|recepcion|entrada|recibidor|sala de espera)s?\b/,
  ],
];

/** The type that the English or Spanish words of `zoneName` suggest. */
export function suggestZoneType(zoneName: string): ZoneType {
  const searchKey = getSearchKey(zoneName);
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(searchKey))?.[0] ?? 'other';
}
