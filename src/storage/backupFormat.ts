import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName } from '../domain/collections';
import { instantSchema } from '../domain/fields';
import { BACKUP_COLLECTION_NAMES, type BackupCollections } from '../domain/mergeCollections';
import { decodeRecords, encodeRecords } from './documentFormat';

const APP_ID = 'floodlit';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 20_000_000;

export type Backup = {
  createdAt: string;
  collections: BackupCollections;
  /** The collections that could not be read in full when the backup was made. */
  incompleteCollections: readonly CollectionName[];
};

/** Stored text that is not valid records. A backup carries it, and a restore does not load it. */
export type RecoveryCopy = { collectionName: CollectionName; text: string };

export type BackupProblem =
  | { type: 'truncated' | 'foreign' | 'newerVersion' }
  | { type: 'invalidField'; fieldPath: string }
  | { type: 'invalidRecords'; collectionName: CollectionName; recordCount: number };

const jsonSchema = v.pipe(v.string(), v.parseJson());
const headerSchema = v.object({ app: v.literal(APP_ID), version: v.optional(v.unknown()) });
const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  incompleteCollections: v.array(v.picklist(COLLECTION_NAMES)),
  collections: v.object(
    v.entriesFromList(BACKUP_COLLECTION_NAMES, v.custom<unknown[]>(Array.isArray)),
  ),
});

export function serializeBackup(backup: Backup, recoveryCopies: readonly RecoveryCopy[]): string {
  const entries = BACKUP_COLLECTION_NAMES.map((name) => [
    name,
    encodeRecords(name, backup.collections[name]),
  ]);
  return JSON.stringify({
    app: APP_ID,
    version: BACKUP_VERSION,
    createdAt: backup.createdAt,
    incompleteCollections: backup.incompleteCollections,
    collections: Object.fromEntries(entries),
    recoveryCopies,
  });
}

/** Validates the whole of `fileText`. One invalid record rejects the file. */
export function parseBackup(fileText: string): { backup: Backup } | { problem: BackupProblem } {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) {
    return { problem: { type: text === '' || text.startsWith('{') ? 'truncated' : 'foreign' } };
  }
  if (!v.is(headerSchema, json.output)) return { problem: { type: 'foreign' } };
  if (Number(json.output.version) > BACKUP_VERSION) return { problem: { type: 'newerVersion' } };

  const file = v.safeParse(backupSchema, json.output);
  if (!file.success) {
    return { problem: { type: 'invalidField', fieldPath: v.getDotPath(file.issues[0]) ?? '' } };
  }

  const { createdAt, incompleteCollections, collections } = file.output;
  const entries = [];
  for (const collectionName of BACKUP_COLLECTION_NAMES) {
    const { records, invalidValues } = decodeRecords(collectionName, collections[collectionName]);
    const recordCount = invalidValues.length;
    if (recordCount > 0)
      return { problem: { type: 'invalidRecords', collectionName, recordCount } };
    entries.push([collectionName, records]);
  }
  return { backup: { createdAt, incompleteCollections, collections: Object.fromEntries(entries) } };
}
