import {
  refusal,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from "@gym-check/common";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { admit, type Admitted } from "../security/access.ts";
import type { Context } from "../service/context.ts";

type Call<R extends Route> = RouteRequest<R> &
  Admitted<R["access"]> & { request: FastifyRequest; reply: FastifyReply };

/** A handler that sends its own reply, such as a file, returns `reply`. */
type Result<R extends Route> = RouteResponse<R> | FastifyReply;

export interface Api {
  app: FastifyInstance;
  ctx: Context;
  /** Serves one route of the contract, with its access rule and its schemas. */
  on<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Result<R> | Promise<Result<R>>,
  ): void;
}

declare module "fastify" {
  interface FastifyRequest {
    admitted: object | null;
  }
}

export function createApi(app: FastifyInstance, ctx: Context): Api {
  app.decorateRequest("admitted", null);
  return {
    app,
    ctx,
    on<R extends Route>(
      route: R,
      handler: (call: Call<R>) => Result<R> | Promise<Result<R>>,
    ) {
      const { access } = route;
      app.route({
        method: route.method,
        url: route.path,
        schema: {
          summary: route.summary,
          description: `Access: ${access}.${route.upload ? " Send one file in the multipart field `file`." : ""}`,
          security: access === "public" ? [] : [{ bearer: [] }],
          ...(route.upload && { consumes: ["multipart/form-data"] }),
          ...(route.params && { params: route.params }),
          ...(route.query && { querystring: route.query }),
          ...(route.body && { body: route.body }),
          response: {
            ...(route.response && { 200: route.response }),
            "4xx": refusal,
          },
        },
        // Before the body is read, so that a stranger's upload costs nothing.
        onRequest:
          access === "public"
            ? []
            : async (request) => {
                request.admitted = await admit(
                  ctx,
                  access,
                  request.headers.authorization,
                );
              },
        handler: async (request, reply) => {
          const { params, query, body, admitted } = request;
          return handler({
            params,
            query,
            body,
            request,
            reply,
            ...admitted,
          } as unknown as Call<R>);
        },
      });
    },
  };
}
