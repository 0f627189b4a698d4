import { benderSchema, type Bender } from "./schema";

const COMPARED_KEYS = benderSchema.omit({ id: true }).keyof().options;

/** Whether two benders are equal in everything but their id. */
export function areBendersIdentical(first: Bender, second: Bender): boolean {
  return COMPARED_KEYS.every((key) => first[key] === second[key]);
}
