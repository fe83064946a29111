import * as v from 'valibot';
import { type CollectionName, RECORD_SCHEMAS, type RecordOf } from '../domain/collections';
import { compareStrings } from '../domain/records';
import { decodePenaltyRow, encodePenaltyRow } from './penaltyRows';

const DOCUMENT_VERSION = 1;

/** Android stores a value above about 2 MB, then fails every read of it. */
export const MAX_DOCUMENT_BYTES = 1_900_000;

type RecordFormat<T> = {
  encode?: (record: T) => unknown;
  decode?: (storedValue: unknown) => unknown;
  getSortKey?: (record: T) => string;
};

const RECORD_FORMATS: { [Name in CollectionName]?: RecordFormat<RecordOf<Name>> } = {
  warmupRuns: { getSortKey: ({ startedAt }) => startedAt },
  focusSessions: { getSortKey: ({ createdAt }) => createdAt },
  penaltyAttempts: {
    encode: encodePenaltyRow,
    decode: decodePenaltyRow,
    getSortKey: ({ createdAt }) => createdAt,
  },
};

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), records: v.optional(v.unknown()) }),
);

export type ParsedDocument<Name extends CollectionName> = {
  records: readonly RecordOf<Name>[];
  problem?: 'corrupt' | 'invalidRecords' | 'newerVersion';
  /** The part of the stored text that `records` does not represent. */
  unparsedText?: string;
};

export function sortRecords<Name extends CollectionName>(
  name: Name,
  records: readonly RecordOf<Name>[],
): readonly RecordOf<Name>[] {
  const getSortKey = RECORD_FORMATS[name]?.getSortKey;
  if (!getSortKey) return records;
  return [...records].sort((first, second) =>
    compareStrings(getSortKey(first), getSortKey(second)),
  );
}

export function encodeRecords<Name extends CollectionName>(
  name: Name,
  records: readonly RecordOf<Name>[],
): readonly unknown[] {
  const encode = RECORD_FORMATS[name]?.encode;
  return encode ? records.map(encode) : records;
}

export function decodeRecords<Name extends CollectionName>(
  name: Name,
  storedValues: readonly unknown[],
): { records: readonly RecordOf<Name>[]; invalidValues: unknown[] } {
  const decode = RECORD_FORMATS[name]?.decode;
  const schema: v.GenericSchema = RECORD_SCHEMAS[name];
  const records: RecordOf<Name>[] = [];
  const invalidValues: unknown[] = [];
  for (const storedValue of storedValues) {
    const record = decode ? decode(storedValue) : storedValue;
    // `is` leaves the record as stored, so a field that a later release added is written back.
    if (v.is(schema, record)) records.push(record as RecordOf<Name>);
    else invalidValues.push(storedValue);
  }
  return { records: sortRecords(name, records), invalidValues };
}

export function serializeDocument<Name extends CollectionName>(
  name: Name,
  records: readonly RecordOf<Name>[],
): string {
  return JSON.stringify({ version: DOCUMENT_VERSION, records: encodeRecords(name, records) });
}

export function parseDocument<Name extends CollectionName>(
  name: Name,
  text: string | null,
): ParsedDocument<Name> {
  if (text === null) return { records: [] };

  const result = v.safeParse(envelopeSchema, text);
  const envelope = result.success ? result.output : undefined;
  if (envelope && envelope.version > DOCUMENT_VERSION) {
    return { records: [], problem: 'newerVersion', unparsedText: text };
  }
  if (envelope?.version !== DOCUMENT_VERSION || !Array.isArray(envelope.records)) {
    return { records: [], problem: 'corrupt', unparsedText: text };
  }

  const { records, invalidValues } = decodeRecords(name, envelope.records);
  if (invalidValues.length === 0) return { records };
  const unparsedText = JSON.stringify({ version: DOCUMENT_VERSION, records: invalidValues });
  return { records, problem: 'invalidRecords', unparsedText };
}
