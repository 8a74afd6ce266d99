import {z} from 'zod';

/** The version of every record that is written. docs/data-formats.md describes it. */
const STORAGE_SCHEMA_VERSION = 2;

export type RecordProblem = 'corrupt' | 'newerVersion';

export type ParseResult<Value> =
  | {value: Value; problem?: undefined}
  | {value?: undefined; problem: RecordProblem};

const versionSchema = z.object({schemaVersion: z.int().min(1)});

export function serializeRecord(record: object): string {
  return JSON.stringify({schemaVersion: STORAGE_SCHEMA_VERSION, ...record});
}

/** Reports a missing record, whose `json` is null, as corrupt. */
export function parseRecord<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): ParseResult<Value> & {schemaVersion?: number} {
  try {
    const record: unknown = JSON.parse(json ?? '');
    const {schemaVersion} = versionSchema.parse(record);
    return schemaVersion > STORAGE_SCHEMA_VERSION
      ? {problem: 'newerVersion'}
      : {value: schema.parse(record), schemaVersion};
  } catch {
    return {problem: 'corrupt'};
  }
}
