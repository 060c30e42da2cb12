import type { FastifyInstance, RouteOptions } from "fastify";

/** Call before any route is added. The document and its libraries load when it is first asked for. */
export function serveOpenApi(app: FastifyInstance): void {
  const routes: RouteOptions[] = [];
  app.addHook("onRoute", (route) => void routes.push(route));
  let document: Promise<object> | undefined;
  app.get("/openapi.json", { schema: { hide: true } }, async () => {
    const { describeRoutes } = await import("./openApiDocument.ts");
    return (document ??= describeRoutes(routes));
  });
}
