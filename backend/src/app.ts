import multipart from "@fastify/multipart";
import { SERVER_TIME_HEADER } from "@gym-check/common";
import Fastify, { type FastifyInstance } from "fastify";
import { createApi } from "./controller/api.ts";
import { replyWithError } from "./controller/errors.ts";
import { controllers } from "./controller/index.ts";
import { serveOpenApi } from "./controller/openApi.ts";
import { servePages } from "./controller/pages.ts";
import { CONTRACT_SCHEMAS } from "./controller/schemaController.ts";
import { serveSetup } from "./controller/setupRoutes.ts";
import type { Context } from "./service/context.ts";
import { notFound } from "./service/refusal.ts";

export interface AppOptions {
  setupToken: string;
  /** The exported web app; without it, only the API and the reception page are served. */
  webDir?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  log?: { write(line: string): void };
}

const MAX_JSON_BYTES = 1024 * 1024;

// Pages get their own, fuller set in controller/pages.ts.
const API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

/** Builds the server without listening. */
export async function buildApp(
  ctx: Context,
  options: AppOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    // A logger for each request costs more than it tells, since requests are not logged.
    childLoggerFactory: (logger) => logger,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: replyWithError,
    schemaController: CONTRACT_SCHEMAS,
    routerOptions: { maxParamLength: 600 },
    logger: {
      // Request lines are logged at "info", and their URLs and addresses are personal data.
      level: "warn",
      stream: options.log ?? process.stderr,
      serializers: {
        // Only these fields: a driver's error also carries the values of the row.
        err: ({ name, code, message, stack = "" }) => ({
          type: name,
          code,
          message,
          stack,
        }),
        req: ({ method }) => ({ method }),
      },
    },
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((_request, reply) => {
    // The app takes a reply without this header for a Wi-Fi sign-in page.
    reply.header(SERVER_TIME_HEADER, Date.now());
    throw notFound("Route");
  });

  // Many HTTP clients label a request as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) =>
      body === "" ? done(null) : parseJson(request, body, done),
  );

  await app.register(multipart);
  serveOpenApi(app);
  await app.register(servePages, { webDir: options.webDir });
  await app.register(async (scope) => {
    scope.addHook("onRequest", (_request, reply, done) => {
      reply.headers(API_HEADERS).header(SERVER_TIME_HEADER, Date.now());
      done();
    });
    const api = createApi(scope, ctx);
    serveSetup(api, options.setupToken);
    for (const serve of controllers) await serve(api);
  });
  return app;
}
