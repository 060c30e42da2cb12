import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaCompiler,
} from "fastify";
import { z } from "zod";
import { databaseFault, type DatabaseFault } from "../db/errors.ts";
import { Refusal } from "../service/refusal.ts";

// The contract's own messages name their field; zod's stock ones do not.
const nameTheField: z.core.$ZodErrorMap = (issue) => {
  const stock = z.config().localeError?.(issue);
  const message = typeof stock === "string" ? stock : stock?.message;
  return `${issue.path?.join(".") || "Request"}: ${message?.slice(0, 200)}`;
};

export const validateWithContract: FastifySchemaCompiler<z.ZodType> = ({
  schema,
}) => {
  let compiled: z.ZodType | undefined;
  return (input: unknown) => {
    compiled ??= z.compile(schema);
    const result = compiled.safeParse(input, { error: nameTheField });
    if (result.success) return { value: result.data };
    const message = result.error.issues[0]?.message ?? "Request not valid";
    return { error: new Refusal(400, "invalid_request", message) };
  };
};

const DATABASE_REFUSALS: Record<DatabaseFault, Refusal> = {
  conflict: new Refusal(
    409,
    "conflict",
    "That changed in the meantime. Reload and try again",
  ),
  full: new Refusal(
    507,
    "storage_full",
    "The gym's server is out of space, so nothing was saved. Tell reception",
  ),
  unavailable: new Refusal(
    503,
    "database_unavailable",
    "The gym's server cannot reach its data. Try again shortly",
  ),
};

export function toRefusal(error: Error & { statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    return new Refusal(
      status,
      status === 413 ? "too_large" : "invalid_request",
      error.message,
    );
  }
  const fault = databaseFault(error);
  return fault
    ? DATABASE_REFUSALS[fault]
    : new Refusal(
        500,
        "server_error",
        "Something went wrong on the gym's server. Try again",
      );
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = toRefusal(error);
  if (status >= 500) {
    // The route's pattern, not its URL, which can hold a search for a name.
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      "Request failed",
    );
  }
  void reply.status(status).type("application/json").send({ code, message });
}
