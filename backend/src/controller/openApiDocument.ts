import swagger from "@fastify/swagger";
import Fastify, { type RouteOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../package.json" with { type: "json" };
import { CONTRACT_SCHEMAS } from "./schemaController.ts";

/** The plugin sees only routes added after it, so they are added again to a server that never listens. */
export async function describeRoutes(routes: RouteOptions[]): Promise<object> {
  const twin = Fastify({
    schemaController: CONTRACT_SCHEMAS,
    exposeHeadRoutes: false,
  });
  await twin.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Gym Check Workout", version: manifest.version },
      components: {
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      },
    },
    transform: jsonSchemaTransform,
  });
  for (const { method, url, schema, handler } of routes)
    twin.route({ method, url, schema, handler });
  await twin.ready();
  return twin.swagger();
}
