import { findNextUntaggedZone } from './findNextUntaggedZone';

function buildZones(taggedZoneIds) {
  return ['a', 'b', 'c', 'd'].map((id) => ({
    id,
    nfcWrittenAt: taggedZoneIds.includes(id) ? new Date(0) : null,
  }));
}

test('skips the following zones that have a tag', () => {
  expect(findNextUntaggedZone(buildZones(['c']), 'b').id).toBe('d');
});

test('continues from the start of the list', () => {
  expect(findNextUntaggedZone(buildZones(['d']), 'c').id).toBe('a');
});

test('never returns the current zone', () => {
  expect(findNextUntaggedZone(buildZones(['a', 'c', 'd']), 'b')).toBeUndefined();
});
