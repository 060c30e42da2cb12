import { MAX_AUDIO_BYTES, MAX_PHOTO_BYTES, routes } from "@gym-check/common";
import type { FastifyReply } from "fastify";
import parseRange from "range-parser";
import type { MediaFile } from "../repository/media.ts";
import { readMedia, storeMedia } from "../service/media.ts";
import { Refusal } from "../service/refusal.ts";
import type { Api } from "./api.ts";
import { readUpload } from "./upload.ts";

const UNSATISFIABLE_RANGE = -1;
const TOO_LARGE = `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB, and an audio clip ${MAX_AUDIO_BYTES / 2 ** 20} MB`;

export function serveMedia({ on, ctx }: Api): void {
  on(routes.uploadMedia, async ({ actor, request }) =>
    storeMedia(
      ctx,
      actor.id,
      await readUpload(request, MAX_PHOTO_BYTES, TOO_LARGE),
    ),
  );
  on(routes.getMedia, async ({ actor, params, request, reply }) =>
    sendFile(
      reply,
      await readMedia(ctx, actor, params.id),
      request.headers.range,
    ),
  );
}

/** iOS plays audio only from a server that answers Range. Several ranges get the whole file. */
function sendFile(
  reply: FastifyReply,
  { bytes, contentType }: MediaFile,
  rangeHeader = "",
): FastifyReply {
  const ranges = parseRange(bytes.length, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header("content-range", `bytes */${bytes.length}`);
    throw new Refusal(416, "invalid_range", "That range is outside the file");
  }
  reply.type(contentType).header("accept-ranges", "bytes");
  const isOneRange =
    Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1;
  const range = isOneRange ? ranges[0] : undefined;
  if (!range) return reply.send(bytes);
  return reply
    .code(206)
    .header(
      "content-range",
      `bytes ${range.start}-${range.end}/${bytes.length}`,
    )
    .send(bytes.subarray(range.start, range.end + 1));
}
