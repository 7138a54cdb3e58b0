import { isEqual } from 'es-toolkit/predicate';

function getRecordId(item: unknown): unknown {
  return (item as { id?: unknown } | null)?.id;
}

/**
 * Structural sharing for React Query, whose default compares Dates by identity and array items by
 * index. An unchanged record keeps its identity here, so that its memoized row does not re-render.
 */
export function reuseUnchangedRecords(previousData: unknown, nextData: unknown): unknown {
  if (isEqual(previousData, nextData)) return previousData;
  if (!Array.isArray(previousData) || !Array.isArray(nextData)) return nextData;

  const previousById = new Map(previousData.map((item) => [getRecordId(item), item]));
  return nextData.map((item) => {
    const previousItem = previousById.get(getRecordId(item));
    return isEqual(previousItem, item) ? previousItem : item;
  });
}
