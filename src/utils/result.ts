/** The outcome of an operation whose failure is expected, such as parsing user input. */
export type Result<Value, Failure = string> =
  { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}
