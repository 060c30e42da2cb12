import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { browserOptions } from "./browser.ts";
import { test as base } from "./fixtures.ts";

const WIDTH = 640;
const HEIGHT = 480;

/** Chromium's fake camera loops a y4m video: here one frame, of brightness and then two planes of no colour. */
function writeFrame(path, brightness) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  writeFileSync(path, Buffer.concat([Buffer.from(header), brightness, colour]));
}

export const test = base.extend({
  cameraFile: [
    async ({}, use) => {
      const dir = mkdtempSync(join(tmpdir(), "gym-check-camera-"));
      const path = join(dir, "frame.y4m");
      writeFrame(path, Buffer.alloc(WIDTH * HEIGHT, 128));
      await use(path);
      rmSync(dir, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ cameraFile }, use) =>
      use(browserOptions([`--use-file-for-fake-video-capture=${cameraFile}`])),
    { scope: "worker" },
  ],

  /** Points the camera at the QR code as the reception page draws it. Call it before the scanner opens. */
  aimCameraAt: ({ cameraFile }, use) =>
    use(async (receptionPage) => {
      const picture = await receptionPage
        .getByRole("img", { name: "QR code for check-in" })
        .screenshot();
      const brightness = await sharp(picture)
        .resize(WIDTH, HEIGHT, { fit: "contain", background: "white" })
        .flatten()
        .greyscale()
        .raw()
        .toBuffer();
      writeFrame(cameraFile, brightness);
    }),
});
