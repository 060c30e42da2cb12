import * as fc from "fast-check";
import { expect, test } from "vitest";
import { EMPTY_TRANSCRIPT, newestSeq, withMessages } from "../src/index.ts";

test("whatever the socket drops or repeats, catching up leaves every message once and in order", () => {
  const step = fc.constantFrom(
    "heard",
    "heard twice",
    "missed",
    "erased",
    "catch up",
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60 }), (steps) => {
      const stored = [];
      let transcript = EMPTY_TRANSCRIPT;
      for (const [index, what] of [...steps, "catch up"].entries()) {
        if (what === "catch up") {
          const page = stored.filter(({ seq }) => seq > transcript.syncedSeq);
          transcript = withMessages(transcript, page, newestSeq(page));
          expect(transcript.messages).toEqual(stored.toReversed());
          continue;
        }
        const message = {
          seq: steps.slice(0, index + 1).filter((one) => one !== "catch up")
            .length,
        };
        if (what !== "erased") stored.push(message);
        if (what.startsWith("heard"))
          transcript = withMessages(transcript, [message]);
        if (what === "heard twice")
          transcript = withMessages(transcript, [message]);
      }
    }),
    { seed: 6 },
  );
});
