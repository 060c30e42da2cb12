import {
  DAY_MS,
  HOUR_MS,
  MAX_AUDIO_BYTES,
  MAX_PHOTO_BYTES,
} from "@gym-check/common";
import {
  ALL_FORMATS,
  BufferSource,
  EncodedPacketSink,
  Input,
} from "mediabunny";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { tidyUp } from "../../src/service/housekeeping.ts";
import { setNow } from "../support/gym.ts";
import { audioClip, phonePhoto, picture, uploadAs } from "../support/media.ts";
import { block, NOW, openCommunity, post } from "./support.ts";

const storedMedia = (gym) =>
  gym.ctx.db.read.selectFrom("media").selectAll().execute();

/** Grows a file to a size with a `free` box, which MP4 readers skip and JPEG readers never reach. */
function padded(file, size) {
  const padding = Buffer.alloc(size - file.length);
  padding.writeUInt32BE(padding.length);
  padding.write("free", 4);
  return Buffer.concat([file, padding]);
}

describe("photos", () => {
  test("a photo is stored and served upright, without GPS or any other metadata", async () => {
    const { gym, ana } = await openCommunity();
    const original = await phonePhoto();
    const gpsTag = Buffer.from([0x25, 0x88]);
    expect((await sharp(original).metadata()).exif.includes(gpsTag)).toBe(true);

    const served = await ana.get((await uploadAs(ana, original)).url);
    const [stored] = await storedMedia(gym);

    expect(served.bytes.equals(stored.bytes)).toBe(true);
    expect(served.headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
    const { width, height, exif, xmp, iptc, orientation } = await sharp(
      served.bytes,
    ).metadata();
    expect({ width, height, exif, xmp, iptc, orientation }).toEqual({
      width: 40,
      height: 60,
    });
    expect(served.bytes.includes("Secret Photographer")).toBe(false);
  });

  test.each(["jpeg", "png", "webp"])(
    "%s is known by its content, and shrunk to 1,600 px",
    async (format) => {
      const { ana } = await openCommunity();
      const file = await picture(3200, 800).toFormat(format).toBuffer();
      const { body } = await ana.upload("/media", file, {
        name: "notes.txt",
        type: "text/plain",
      });
      expect(
        await sharp((await ana.get(body.url)).bytes).metadata(),
      ).toMatchObject({ width: 1600, height: 400 });
    },
  );

  test("10 MB passes and one byte more does not", async () => {
    const { ana } = await openCommunity();
    const photo = await picture().jpeg().toBuffer();
    expect(
      (await ana.upload("/media", padded(photo, MAX_PHOTO_BYTES))).status,
    ).toBe(200);
    const refused = await ana.upload(
      "/media",
      padded(photo, MAX_PHOTO_BYTES + 1),
    );
    expect(refused).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining("10 MB") },
    });
  });

  test("50 megapixels pass and one row more does not", async () => {
    const { ana } = await openCommunity();
    const upload = async (height) =>
      ana.upload(
        "/media",
        await picture(10_000, height)
          .jpeg({ optimiseCoding: false })
          .toBuffer(),
      );
    expect((await upload(5000)).status).toBe(200);
    expect(await upload(5001)).toMatchObject({
      status: 413,
      body: { code: "photo_too_large" },
    });
  });
});

async function soundOf(file) {
  const input = new Input({
    source: new BufferSource(file),
    formats: ALL_FORMATS,
  });
  const track = await input.getPrimaryAudioTrack();
  const packets = await Array.fromAsync(new EncodedPacketSink(track).packets());
  return packets.map(
    ({ data, timestamp }) => `${timestamp.toFixed(3)} ${data.join()}`,
  );
}

describe("audio", () => {
  test.each([
    ["m4a", 0],
    // An iPhone's encoder starts before zero.
    ["m4a", -2112 / 48_000],
    ["webm", 0],
  ])(
    "%s from %d s keeps its sound and loses its location, tags and track name",
    async (container, startSec) => {
      const { gym, ana } = await openCommunity();
      const secrets = ["-23.5500-046.6300/", "Secret Title", "Secret Street"];
      const [place, title, trackName] = secrets;
      const tags = {
        title,
        raw: { [container === "m4a" ? "©xyz" : "LOCATION"]: place },
      };
      const clip = await audioClip(1, container, { tags, trackName, startSec });
      const secretsIn = (file) => secrets.filter((text) => file.includes(text));
      expect(secretsIn(clip)).toEqual(secrets);

      await uploadAs(ana, clip);

      const [{ bytes }] = await storedMedia(gym);
      expect(secretsIn(bytes)).toEqual([]);
      expect(await soundOf(bytes)).toEqual(await soundOf(clip));
    },
  );

  test.each([
    ["m4a", "audio/mp4"],
    ["webm", "audio/webm"],
  ])(
    "%s may last two minutes and three seconds, and no longer",
    async (container, type) => {
      const { ana } = await openCommunity();
      const clip = await audioClip(123, container);
      const served = await ana.get((await uploadAs(ana, clip)).url);
      expect(served.headers["content-type"]).toBe(type);
      expect(await soundOf(served.bytes)).toEqual(await soundOf(clip));

      const refused = await ana.upload(
        "/media",
        await audioClip(123.1, container),
      );
      expect(refused).toMatchObject({
        status: 413,
        body: { code: "audio_too_long" },
      });
    },
  );

  test("5 MB passes and one byte more does not", async () => {
    const { ana } = await openCommunity();
    const clip = await audioClip();
    expect(
      (await ana.upload("/media", padded(clip, MAX_AUDIO_BYTES))).status,
    ).toBe(200);
    const refused = await ana.upload(
      "/media",
      padded(clip, MAX_AUDIO_BYTES + 1),
    );
    expect(refused).toMatchObject({
      status: 413,
      body: { message: "An audio clip can be at most 5 MB" },
    });
  });

  test("Range is honoured", async () => {
    const { gym, ana } = await openCommunity();
    const { url } = await uploadAs(ana, await audioClip());
    const [{ bytes: clip }] = await storedMedia(gym);
    const ask = (range) =>
      gym.send("GET", url, { authorization: `Bearer ${ana.token}`, range });

    const start = await ask("bytes=0-1");
    expect(start).toMatchObject({ status: 206, bytes: clip.subarray(0, 2) });
    expect(start.headers["content-range"]).toBe(`bytes 0-1/${clip.length}`);
    expect(await ask("bytes=-10")).toMatchObject({
      status: 206,
      bytes: clip.subarray(-10),
    });
    expect(await ask("bytes=100-")).toMatchObject({
      status: 206,
      bytes: clip.subarray(100),
    });
    expect(await ask("nonsense")).toMatchObject({ status: 200, bytes: clip });
    expect(await ask(`bytes=${clip.length}-`)).toMatchObject({
      status: 416,
      headers: { "content-range": `bytes */${clip.length}` },
    });
  });
});

test("other content is refused whatever it is called, and nothing is stored", async () => {
  const { gym, ana } = await openCommunity();
  const files = [
    Buffer.alloc(0),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    await picture().gif().toBuffer(),
    await picture().avif().toBuffer(),
    (await picture(800, 800).png().toBuffer()).subarray(0, 400),
    (await audioClip()).subarray(0, 100),
  ];
  for (const file of files) {
    expect(
      (await ana.upload("/media", file, { name: "a.jpg", type: "image/jpeg" }))
        .status,
    ).toBe(415);
  }
  expect((await ana.post("/media", { file: "a.jpg" })).status).toBe(400);
  expect(await storedMedia(gym)).toEqual([]);
});

test("a photo is seen by its owner alone, then by whoever sees its post, then by nobody", async () => {
  const { gym, ana, bruno, carla } = await openCommunity();
  const { id, url } = await uploadAs(ana);
  const statuses = () =>
    Promise.all(
      [ana, bruno, carla, gym.admin, gym.anonymous].map(
        async (viewer) => (await viewer.get(url)).status,
      ),
    );
  expect(await statuses()).toEqual([200, 404, 404, 404, 401]);

  const posted = await post(ana, "Look", { mediaId: id });
  expect(posted).toMatchObject({ photoUrl: url, photoAspectRatio: 1.5 });
  await block(ana, { memberId: bruno.id });
  expect(await statuses()).toEqual([200, 404, 200, 200, 401]);

  await ana.delete(`/posts/${posted.id}`);
  expect(await statuses()).toEqual([404, 404, 404, 404, 401]);
  expect(await storedMedia(gym)).toEqual([]);
});

test("a post takes only the author's own unused photo", async () => {
  const { ana, bruno } = await openCommunity();
  const used = await uploadAs(ana);
  await post(ana, "First", { mediaId: used.id });
  const unusable = [
    used,
    await uploadAs(bruno),
    await uploadAs(ana, await audioClip()),
    { id: crypto.randomUUID() },
  ];
  for (const { id } of unusable) {
    expect(
      (await ana.post("/posts", { text: "Again", mediaId: id })).body.code,
    ).toBe("media_unusable");
  }
  expect((await ana.call("listPosts")).posts).toHaveLength(1);
});

test("a file that is never attached is gone after a day", async () => {
  const { gym, ana } = await openCommunity();
  const [loose, kept] = [await uploadAs(ana), await uploadAs(ana)];
  setNow(NOW + DAY_MS - 1);
  await post(ana, "Just in time", { mediaId: kept.id });
  expect((await ana.get(loose.url)).status).toBe(200);

  setNow(NOW + DAY_MS);
  expect((await ana.get(loose.url)).status).toBe(404);
  expect(
    (await ana.post("/posts", { text: "Late", mediaId: loose.id })).status,
  ).toBe(400);
  await tidyUp(gym.ctx);
  expect((await storedMedia(gym)).map(({ id }) => id)).toEqual([kept.id]);
});

test("60 uploads an hour, refused files included", async () => {
  const { ana, bruno } = await openCommunity();
  for (let count = 0; count < 60; count++) {
    expect((await ana.upload("/media", Buffer.from("text"))).status).toBe(415);
  }
  await expect(uploadAs(ana)).rejects.toThrow("60 files an hour");
  await uploadAs(bruno);
  setNow(NOW + HOUR_MS);
  await uploadAs(ana);
});
