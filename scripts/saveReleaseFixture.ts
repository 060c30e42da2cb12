// Saves the sample gym and what this release answers from it, for backend/test/operations/releases.test.ts.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildApp } from "../backend/src/app.ts";
import { openDatabase } from "../backend/src/db/database.ts";
import { createSampleGym } from "../backend/src/demo/index.ts";
import { SAMPLE_PASSWORD } from "../backend/src/demo/people.ts";
import { backUp } from "../backend/src/service/backup.ts";
import { createClient, overHttp } from "../backend/test/support/client.ts";
import { picture, uploadAs } from "../backend/test/support/media.ts";
import manifest from "../package.json" with { type: "json" };

// A Friday evening, with a closed month behind it and a week under way.
const savedAt = "2027-03-12T21:30:00.000Z";
process.env.TZ = "America/Sao_Paulo";
Date.now = () => Date.parse(savedAt);

const folder = join(
  import.meta.dirname,
  "../backend/test/fixtures",
  manifest.version,
);
// Fails if the folder exists: a released fixture never changes.
mkdirSync(folder);

const ctx = { db: await openDatabase({ engine: "sqlite", path: ":memory:" }) };
const [{ id, email }] = (await createSampleGym(ctx)).members;
const app = await buildApp(ctx, { setupToken: "" });
const send = overHttp(await app.listen({ host: "127.0.0.1", port: 0 }));
const { token } = await createClient(send).call("signIn", {
  body: { email, password: SAMPLE_PASSWORD },
});
const member = createClient(send, token);

const upload = await uploadAs(member, await picture(8, 8).jpeg().toBuffer());
await member.call("createPost", {
  body: { text: "A post with a photo", mediaId: upload.id },
});
const photo = {
  url: upload.url,
  base64: (await member.get(upload.url)).bytes.toString("base64"),
};

const replies: Record<string, unknown> = {};
for (const path of [
  "/me",
  "/gym",
  "/points",
  "/points/entries",
  "/ranking?month=2027-02",
  "/ranking",
  "/medals",
  "/challenges",
  "/sheets/active",
  "/sessions?day=2027-03-10",
  "/history/exercises",
  "/posts",
  "/events",
  "/assessments",
  "/invites",
  `/threads/${id}/messages`,
]) {
  const { status, body } = await member.get(path);
  if (status !== 200) throw new Error(`${path} answered ${status}`);
  // Neither a cursor's spelling nor the order of `recent` is promised.
  const { next, recent, ...stored } = body;
  replies[path] = stored;
}

await backUp(ctx, join(folder, "gym.sqlite"));
writeFileSync(
  join(folder, "replies.json"),
  JSON.stringify({ savedAt, photo, replies }, null, 2),
);
await app.close();
await ctx.db.close();
