import type { z } from "zod";

/**
 * Who may call a route. `invited` also admits an account that has not finished
 * its first sign-in; `signedIn` is any activated member or staff account.
 */
export type Access =
  | "public"
  | "invited"
  | "signedIn"
  | "member"
  | "staff"
  | "admin"
  | "displayKey"
  | "integrationKey";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Fastify's notation, such as `/sessions/:id/finish`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one file in the field `file`. */
  upload?: true;
  /** Absent when the reply is a file. Fields it does not list never leave the server. */
  response?: z.ZodType;
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type Part = "params" | "query" | "body";

/** What a caller sends. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What a handler receives, once validated. */
export type RouteRequest<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteResponse<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R["response"]>
  : unknown;
