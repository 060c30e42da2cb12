import {
  refusal,
  SERVER_TIME_HEADER,
  type Route,
  type RouteInput,
  type RouteResponse,
} from "@gym-check/common";
import axios, { type AxiosResponse } from "axios";
import { uploadForm, type UploadFile } from "../device/uploadForm";
import { CANCELLED, OFFLINE, type ApiError, type ApiResult } from "./apiError";
import { serverUrl } from "./serverAddress";

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const READ_RETRY_DELAYS_MS = [300, 900];

const http = axios.create({ validateStatus: null });

type Sent<R extends Route> = RouteInput<R> &
  (R extends { upload: true } ? { file: UploadFile } : unknown);

/** What a route takes. A query with no required field, or an empty input, may be left out. */
export type RequestInput<R extends Route> =
  Sent<R> extends { query: infer Query }
    ? object extends Query
      ? Optional<Omit<Sent<R>, "query"> & { query?: Query }>
      : Sent<R>
    : Optional<Sent<R>>;
type Optional<Input> = object extends Input ? Input | void : Input;

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  file?: UploadFile;
}

export interface Caller {
  token: string | null;
  signal?: AbortSignal;
  /** Called for each reply that came from the gym's server, refusals included. */
  onServerTime: (serverMs: number) => void;
}

/** Calls a route of the contract and validates the reply. Reads are retried twice. Never throws. */
export async function callRoute<R extends Route>(
  route: R,
  parts: RequestParts,
  caller: Caller,
): Promise<ApiResult<RouteResponse<R>>> {
  let result = await attempt(route, parts, caller);
  for (const delayMs of route.method === "GET" ? READ_RETRY_DELAYS_MS : []) {
    if (result.error?.kind !== "network" && result.error?.kind !== "server") {
      break;
    }
    await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    if (caller.signal?.aborted) return { error: CANCELLED };
    result = await attempt(route, parts, caller);
  }
  return result as ApiResult<RouteResponse<R>>;
}

async function attempt(
  route: Route,
  { params, query, body, file }: RequestParts,
  { token, signal, onServerTime }: Caller,
): Promise<ApiResult<unknown>> {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params?.[name] ?? ""),
  );
  let reply: AxiosResponse<unknown>;
  try {
    reply = await http.request({
      method: route.method,
      url: serverUrl(path),
      params: query,
      data: file ? await uploadForm(file) : body,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        // Left alone, axios labels an empty POST as a form, which the server refuses.
        "Content-Type": file
          ? "multipart/form-data"
          : body !== undefined && "application/json",
      },
      timeout: file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      signal,
    });
  } catch (thrown) {
    return { error: unsentError(thrown) };
  }

  // A Wi-Fi sign-in page or a proxy can answer with any status, 401 included.
  const serverMs = Number(reply.headers[SERVER_TIME_HEADER]);
  if (!serverMs) return { error: OFFLINE };
  onServerTime(serverMs);
  return readReply(route, reply);
}

function unsentError(thrown: unknown): ApiError {
  if (axios.isCancel(thrown)) return CANCELLED;
  if (axios.isAxiosError(thrown)) return OFFLINE;
  return {
    kind: "cancelled",
    code: "not_sent",
    message: thrown instanceof Error ? thrown.message : CANCELLED.message,
  };
}

function readReply(
  route: Route,
  { status, data }: AxiosResponse<unknown>,
): ApiResult<unknown> {
  if (status >= 400) {
    const reason = refusal.safeParse(data).data ?? {
      code: "unexpected_reply",
      message: `The server answered with error ${status}. Try again.`,
    };
    return {
      error: { kind: status < 500 ? "refused" : "server", status, ...reason },
    };
  }
  const parsed = route.response?.safeParse(data);
  if (!parsed) return { data };
  if (parsed.success) return { data: parsed.data };
  return {
    error: {
      kind: "server",
      status,
      code: "unexpected_reply",
      message: "The server's answer was not understood. Update the app.",
    },
  };
}
