// Preloaded into a server under test, which has no setting that moves its clock.
const realNow = Date.now;
let offsetMs = process.env.TEST_NOW
  ? Date.parse(process.env.TEST_NOW) - realNow()
  : 0;
Date.now = () => realNow() + offsetMs;
process.on("message", ({ nowMs }) => {
  offsetMs = nowMs - realNow();
  process.send("moved");
});
process.on("disconnect", () => process.exit());
process.channel.unref();
