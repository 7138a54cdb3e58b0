interface TimestampLike {
  toDate: () => Date;
}

function isTimestamp(value: unknown): value is TimestampLike {
  return typeof value === 'object' && value !== null && 'toDate' in value;
}

/** Converts document data from any Firestore SDK to its record: timestamps become Dates. */
export function convertToRecord<RecordType>(documentData: Record<string, unknown>): RecordType {
  const record: Record<string, unknown> = {};
  for (const [fieldName, value] of Object.entries(documentData)) {
    record[fieldName] = isTimestamp(value) ? value.toDate() : value;
  }
  return record as RecordType;
}
