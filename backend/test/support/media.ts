import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";
import sharp from "sharp";

/** A plain picture; chain `.jpeg().toBuffer()` or the like. */
export function picture(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

/** A landscape JPEG that asks to be turned upright, and says where and by whom it was taken. */
export function phonePhoto() {
  return picture(60, 40)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: "Secret Photographer" },
      IFD3: {
        GPSLatitudeRef: "S",
        GPSLatitude: "23/1 33/1 0/1",
        GPSLongitudeRef: "W",
        GPSLongitude: "46/1 38/1 0/1",
      },
    })
    .jpeg()
    .toBuffer();
}

const SILENCE = {
  // As a browser streams it, with no duration in the header.
  webm: {
    format: () => new WebMOutputFormat({ appendOnly: true }),
    codec: "opus",
    frame: [0xf8, 0xff, 0xfe],
    frameSec: 0.02,
    config: { codec: "opus" },
  },
  m4a: {
    format: () => new Mp4OutputFormat(),
    codec: "aac",
    frame: [0x01, 0x40, 0x20, 0x07],
    frameSec: 1024 / 48_000,
    config: { codec: "mp4a.40.2", description: new Uint8Array([0x11, 0x88]) },
  },
};

/** Silence of at most this length, in the container that a phone or a browser records. */
export async function audioClip(
  seconds = 1,
  container = "m4a",
  { tags = {}, trackName, startSec = 0 } = {},
) {
  const { format, codec, frame, frameSec, config } = SILENCE[container];
  const output = new Output({ format: format(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, { name: trackName });
  output.setMetadataTags(tags);
  await output.start();
  const decoderConfig = { ...config, numberOfChannels: 1, sampleRate: 48_000 };
  for (let index = 0; index < Math.floor(seconds / frameSec); index++) {
    await source.add(
      new EncodedPacket(
        new Uint8Array(frame),
        "key",
        startSec + index * frameSec,
        frameSec,
      ),
      { decoderConfig },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Uploads a file, by default a photo, and returns `{id, url}`. */
export async function uploadAs(person, bytes?) {
  const { status, body } = await person.upload(
    "/media",
    bytes ?? (await picture().jpeg().toBuffer()),
  );
  if (status !== 200)
    throw new Error(`Upload refused: ${JSON.stringify(body)}`);
  return body;
}
