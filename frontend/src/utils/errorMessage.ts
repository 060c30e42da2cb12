function fieldOf(error: unknown, name: "kind" | "message" | "status"): unknown {
  return typeof error === "object" && error !== null
    ? Reflect.get(error, name)
    : undefined;
}

export function isOffline(error: unknown): boolean {
  return fieldOf(error, "kind") === "network";
}

/** What was asked for has been deleted, or may no longer be seen. */
export function isWithdrawn(error: unknown): boolean {
  const status = fieldOf(error, "status");
  return status === 403 || status === 404;
}

/** The sentence to show for a refusal, a thrown error or a ready-made message. */
export function errorMessage(error: unknown): string {
  const message = typeof error === "string" ? error : fieldOf(error, "message");
  return typeof message === "string" && message !== ""
    ? message
    : "Something went wrong. Try again.";
}
