// Writes the rest alert's two sounds. Run with `node scripts/makeSounds.ts`.
import { writeFileSync } from "node:fs";

const SAMPLE_RATE_HZ = 22_050;
const PEAK = 0.9;
const ATTACK_SEC = 0.004;
const RELEASE_SEC = 0.08;
const CHIME_SEC = 1.2;
const SILENCE_SEC = 0.5;

/** A rising A major triad, pitched where a phone's speaker is loudest and above most of a gym's music. */
const STRIKES = [
  { atSec: 0, pitchHz: 880, decaySec: 0.16 },
  { atSec: 0.16, pitchHz: 1108.73, decaySec: 0.16 },
  { atSec: 0.32, pitchHz: 1318.51, decaySec: 0.3 },
];

function chimeAt(timeSec: number): number {
  let level = 0;
  for (const { atSec, pitchHz, decaySec } of STRIKES) {
    const ageSec = timeSec - atSec;
    if (ageSec < 0) continue;
    const phase = 2 * Math.PI * pitchHz * ageSec;
    const envelope =
      Math.min(1, ageSec / ATTACK_SEC) * Math.exp(-ageSec / decaySec);
    level += envelope * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
  }
  return level * Math.min(1, (CHIME_SEC - timeSec) / RELEASE_SEC);
}

/** Mono 16-bit PCM, which both systems accept as a notification sound. */
function wav(durationSec: number, levelAt: (sec: number) => number): Buffer {
  const levels = Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, n) =>
    levelAt(n / SAMPLE_RATE_HZ),
  );
  const loudest = levels.reduce((max, x) => Math.max(max, Math.abs(x)), 1);
  const dataBytes = levels.length * 2;
  const file = Buffer.alloc(44 + dataBytes);
  file.write("RIFF", 0);
  file.writeUInt32LE(36 + dataBytes, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // size of the format block
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a frame
  file.writeUInt16LE(16, 34); // bits a sample
  file.write("data", 36);
  file.writeUInt32LE(dataBytes, 40);
  levels.forEach((level, n) => {
    file.writeInt16LE(Math.round((level / loudest) * PEAK * 32767), 44 + n * 2);
  });
  return file;
}

const folder = new URL("../frontend/assets/sounds/", import.meta.url);
writeFileSync(new URL("rest_done.wav", folder), wav(CHIME_SEC, chimeAt));
writeFileSync(
  new URL("rest_silent.wav", folder),
  wav(SILENCE_SEC, () => 0),
);
