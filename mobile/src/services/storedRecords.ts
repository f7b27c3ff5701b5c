import * as v from 'valibot';

import type { Schema } from './catalogSchemas';
import type { KeyValueStorage } from './services';

interface StoredRecord<T> {
  /** The storage key without the prefix. */
  id: string;
  json: string;
  /** Undefined when `json` is corrupt or does not match the schema. */
  value: T | undefined;
}

/** Reads and validates every record whose key starts with `prefix`. */
export async function readRecords<T>(
  storage: KeyValueStorage,
  prefix: string,
  schema: Schema<T>,
): Promise<StoredRecord<T>[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length === 0) return [];

  const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
  const entries = await storage.multiGet(keys);
  return entries.map(([key, json]) => {
    const result = v.safeParse(jsonSchema, json, { abortEarly: true });
    return {
      id: key.slice(prefix.length),
      json: json ?? '',
      value: result.success ? result.output : undefined,
    };
  });
}
