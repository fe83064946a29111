/** Replaces the record that has the same id, or appends `record`. Retrying adds no duplicate. */
export function upsertRecord<T extends { id: string }>(records: readonly T[], record: T): T[] {
  const index = records.findIndex(({ id }) => id === record.id);
  if (index === -1) return [...records, record];
  return [...records.slice(0, index), record, ...records.slice(index + 1)];
}

/** Returns `records` itself when nothing matches, so the repository skips the write. */
export function removeRecords<T>(
  records: readonly T[],
  isMatch: (record: T) => boolean,
): readonly T[] {
  return records.some(isMatch) ? records.filter((record) => !isMatch(record)) : records;
}

/** Returns `records` itself when `update` changes none, so the repository skips the write. */
export function updateRecords<T>(records: readonly T[], update: (record: T) => T): readonly T[] {
  const updatedRecords = records.map(update);
  return updatedRecords.some((record, index) => record !== records[index])
    ? updatedRecords
    : records;
}

/** Orders by UTF-16 code unit, which is chronological for instants and calendar dates. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
