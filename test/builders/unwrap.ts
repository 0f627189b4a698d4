import type { Result } from "../../src/utils/result";

export function unwrapValue<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`expected a value, got error ${JSON.stringify(result.error)}`);
  return result.value;
}

export function unwrapError<Failure>(result: Result<unknown, Failure>): Failure {
  if (result.ok) throw new Error(`expected an error, got value ${JSON.stringify(result.value)}`);
  return result.error;
}
