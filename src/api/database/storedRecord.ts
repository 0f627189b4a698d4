import { parseJson } from "../../utils/parseJson";
import type { z } from "../../utils/zod";

/** A row as read back. `value` is null when the row is damaged; `name` then still identifies it. */
export interface StoredRecord<Value> {
  id: string;
  name: string;
  value: Value | null;
}

export interface JsonRow {
  id: string;
  name: string;
  json: string;
}

export function parseRow<Value>(
  { id, name, json }: JsonRow,
  schema: z.ZodType<Value>,
): StoredRecord<Value> {
  return { id, name, value: schema.safeParse(parseJson(json)).data ?? null };
}

export function getReadableValues<Value>(records: readonly StoredRecord<Value>[]): Value[] {
  return records.flatMap(({ value }) => (value === null ? [] : [value]));
}
