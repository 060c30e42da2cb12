import type { FastifyRequest } from "fastify";
import { Refusal } from "../service/refusal.ts";

/** The bytes of the multipart field `file`. `tooLarge` is the message past `maxBytes`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
  tooLarge: string,
): Promise<Buffer> {
  let bytes: Buffer | undefined;
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname === "file") bytes = await part.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new Refusal(413, "too_large", tooLarge);
    }
    // Anything else is a body that is not whole multipart, which the refusal below names.
  }
  if (!bytes) {
    throw new Refusal(
      400,
      "file_required",
      "Send one whole file as multipart form data, in the field named file",
    );
  }
  return bytes;
}
