import { routes, type Route, type RouteResponse } from "@gym-check/common";
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from "@reduxjs/toolkit/query";
import { z } from "zod";
import type { RouteQuery } from "./baseApi";
import type { RequestInput, RequestParts } from "./client";
import type { Tag } from "./tags";

type Routes = typeof routes;
type RouteName = keyof Routes;
type Input<Name extends RouteName> = RequestInput<Routes[Name]>;
type Reply<Name extends RouteName> = RouteResponse<Routes[Name]>;
type Cursor = string | null;
type Builder = EndpointBuilder<RouteQuery, Tag, "api">;

type PagedRouteName = {
  [Name in RouteName]: Reply<Name> extends { next: Cursor } ? Name : never;
}[RouteName];

interface ReadOptions {
  tags?: Tag[];
  /**
   * Keep the reply on the phone, so that it shows with no network. Every page that is
   * restored is fetched again at each refresh, which `firstPage` spares a busy list.
   */
  offline?: boolean | "firstPage";
}

/** The endpoints kept on the phone, each with the shape that a saved copy must have. */
export const offlineEndpoints = new Map<string, z.ZodType>();

function cacheOptions(
  name: RouteName,
  { tags, offline }: ReadOptions,
  cachedShape: (reply: z.ZodType) => z.ZodType = (reply) => reply,
): { providesTags?: Tag[]; keepUnusedDataFor?: number } {
  const { response }: Route = routes[name];
  if (!offline || !response) return { providesTags: tags };
  offlineEndpoints.set(name, cachedShape(response));
  return { providesTags: tags, keepUnusedDataFor: Infinity };
}

function named<Name extends string, Value>(
  name: Name,
  value: Value,
): Record<Name, Value> {
  return { [name]: value } as Record<Name, Value>;
}

export function query<Name extends RouteName>(
  build: Builder,
  name: Name,
  options: ReadOptions = {},
): Record<
  Name,
  QueryDefinition<Input<Name>, RouteQuery, Tag, Reply<Name>, "api">
> {
  return named(
    name,
    build.query<Reply<Name>, Input<Name>>({
      query: (input) => ({ route: routes[name], input }),
      ...cacheOptions(name, options),
    }),
  );
}

/** For a route that takes `cursor` and returns `next`. */
export function pagedQuery<Name extends PagedRouteName>(
  build: Builder,
  name: Name,
  options: ReadOptions = {},
): Record<
  Name,
  InfiniteQueryDefinition<
    Input<Name>,
    Cursor,
    RouteQuery,
    Tag,
    Reply<Name>,
    "api"
  >
> {
  const pagesKept = options.offline === "firstPage" ? 1 : undefined;
  return named(
    name,
    build.infiniteQuery<Reply<Name>, Input<Name>, Cursor>({
      query: ({ queryArg, pageParam }) => {
        const parts = (queryArg ?? {}) as RequestParts;
        const pageQuery = { ...parts.query, cursor: pageParam ?? undefined };
        return { route: routes[name], input: { ...parts, query: pageQuery } };
      },
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => (page as { next: Cursor }).next,
      },
      ...cacheOptions(name, options, (page) =>
        z
          .object({
            pages: z.array(page),
            pageParams: z.array(z.string().nullable()),
          })
          .transform(({ pages, pageParams }) => ({
            pages: pages.slice(0, pagesKept),
            pageParams: pageParams.slice(0, pagesKept),
          })),
      ),
    }),
  );
}

export function mutation<Name extends RouteName>(
  build: Builder,
  name: Name,
  { invalidates = [] }: { invalidates?: Tag[] } = {},
): Record<
  Name,
  MutationDefinition<Input<Name>, RouteQuery, Tag, Reply<Name>, "api">
> {
  return named(
    name,
    build.mutation<Reply<Name>, Input<Name>>({
      query: (input) => ({ route: routes[name], input }),
      invalidatesTags: invalidates,
    }),
  );
}
