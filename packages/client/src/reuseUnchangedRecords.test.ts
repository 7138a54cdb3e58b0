import { reuseUnchangedRecords } from './reuseUnchangedRecords';

function buildRecord(id, scannedAtMs = 0) {
  return { id, scannedAt: new Date(scannedAtMs) };
}

test('an unchanged record keeps its identity when another is inserted before it', () => {
  const previous = [buildRecord('a')];

  const result = reuseUnchangedRecords(previous, [buildRecord('b'), buildRecord('a')]);

  expect(result[1]).toBe(previous[0]);
});

test('a changed record is replaced', () => {
  const next = [buildRecord('a', 1)];

  expect(reuseUnchangedRecords([buildRecord('a')], next)).toEqual(next);
});
