import type { MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { Refusal } from "../service/refusal.ts";

/** The bytes of the multipart field `file`. `tooLarge` is the message past `maxBytes`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
  tooLarge: string,
): Promise<Buffer> {
  let part: MultipartFile | undefined;
  let bytes: Buffer | undefined;
  try {
    part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
      // The plugin misses an excess that starts a new packet, and returns the file cut short.
      throwFileSizeLimit: false,
    });
    if (part?.fieldname === "file") bytes = await part.toBuffer();
  } catch {
    // The body is not whole multipart, which a refusal below names.
  }
  if (part?.file.truncated) throw new Refusal(413, "too_large", tooLarge);
  if (!bytes) {
    throw new Refusal(
      400,
      "file_required",
      "Send one whole file as multipart form data, in the field named file",
    );
  }
  return bytes;
}
