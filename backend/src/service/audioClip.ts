import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  WEBM,
  WebMOutputFormat,
  type InputAudioTrack,
  type OutputFormat,
} from "mediabunny";

/** More than the longest clip has in Opus's shortest packets, of 2.5 ms. */
const MAX_PACKETS = 50_000;

interface Clip {
  contentType: string;
  durationSec: number;
  /** The same packets in a new container, which holds nothing else of the old one. */
  copySound(): Promise<Buffer>;
}

/** Rejects unless the file is an MP4 or WebM of sound alone. */
export async function openClip(file: Buffer): Promise<Clip> {
  const input = new Input({
    source: new BufferSource(file),
    formats: [MP4, WEBM],
  });
  const tracks = await input.getTracks();
  const track = await input.getPrimaryAudioTrack();
  if (!track || !tracks.every((each) => each.isAudioTrack()))
    throw new Error("Not sound alone");
  // Read from the packets, since browsers write no duration in the header.
  const durationSec = await track.computeDuration();
  if (!(durationSec > 0)) throw new Error("No sound");
  const isMp4 = (await input.getFormat()) === MP4;
  return {
    contentType: isMp4 ? "audio/mp4" : "audio/webm",
    durationSec,
    copySound: () =>
      copyPackets(
        track,
        isMp4 ? new Mp4OutputFormat() : new WebMOutputFormat(),
        file.length,
      ),
  };
}

// The library's Conversion would carry over the track's name, which is free text.
async function copyPackets(
  track: InputAudioTrack,
  format: OutputFormat,
  maxBytes: number,
): Promise<Buffer> {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) throw new Error("Unknown codec");
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  let packets = 0;
  let bytes = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // A damaged index can list the same bytes over and over.
    packets += 1;
    bytes += packet.byteLength;
    if (packets > MAX_PACKETS || bytes > maxBytes)
      throw new Error("Damaged index");
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error("Nothing was written");
  return Buffer.from(output.target.buffer);
}
