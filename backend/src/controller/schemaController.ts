import type { FastifyServerOptions } from "fastify";
import type { z } from "zod";
import { validateWithContract } from "./errors.ts";
import { serializerFor } from "./serializer.ts";

/**
 * Checks requests and replies with the contract's schemas. Given any later than at its creation,
 * Fastify also loads its own JSON Schema compilers, which are all that this option's type knows.
 */
export const CONTRACT_SCHEMAS = {
  compilersFactory: {
    buildValidator: () => validateWithContract,
    buildSerializer:
      () =>
      ({ schema }: { schema: z.ZodType }) =>
        serializerFor(schema),
  },
} as unknown as FastifyServerOptions["schemaController"];
