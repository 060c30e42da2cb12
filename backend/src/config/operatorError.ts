/** A problem that whoever runs the server can mend. Commands print it as one line, with no stack. */
export class OperatorError extends Error {
  static because(problem: string, cause: unknown): OperatorError {
    if (cause instanceof OperatorError) return cause;
    // A host with several addresses fails with one error for each, and no message of its own.
    const first: unknown =
      cause instanceof AggregateError ? cause.errors[0] : cause;
    const reason = first instanceof Error ? first.message : String(first);
    return new OperatorError(`${problem}: ${reason}`, { cause });
  }
}
