import { basename, extname } from "node:path";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { RECEPTION_DIR } from "../config/paths.ts";
import { notFound } from "../service/refusal.ts";

const hidden = { schema: { hide: true } };

/** Expo puts a hash of the content in these names. */
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/**
 * Both come from a file's size and date. Every version's page has the same size, and a package
 * or an image can give it the same date too, so browsers would be told that nothing had changed.
 */
const NO_VALIDATORS = { etag: false, lastModified: false };

/** The reception page and the web build of the app. */
export async function servePages(
  app: FastifyInstance,
  { webDir }: { webDir?: string },
): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly, and React Native for Web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        mediaSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  await app.register(staticFiles, {
    ...NO_VALIDATORS,
    root: RECEPTION_DIR,
    prefix: "/reception/",
  });
  app.get("/reception", hidden, (_request, reply) =>
    reply.sendFile("index.html"),
  );
  if (!webDir) return;

  for (const path of ["/", "/app"]) {
    app.get(path, hidden, (_request, reply) => reply.redirect("/app/"));
  }
  await app.register(
    async (scope) => {
      await scope.register(staticFiles, {
        ...NO_VALIDATORS,
        root: webDir,
        decorateReply: false,
        preCompressed: true,
        setHeaders(reply, path) {
          if (basename(path).startsWith("sw.js"))
            reply.header("service-worker-allowed", "/app");
          if (FINGERPRINTED.test(path))
            reply.header(
              "cache-control",
              "public, max-age=31536000, immutable",
            );
        },
      });
      // Every screen has a URL, and the app itself finds the screen.
      scope.setNotFoundHandler((request, reply) => {
        const [path = ""] = request.url.split("?");
        if (request.method !== "GET" || extname(path)) throw notFound("File");
        return reply.sendFile("index.html", webDir);
      });
    },
    { prefix: "/app" },
  );
}
