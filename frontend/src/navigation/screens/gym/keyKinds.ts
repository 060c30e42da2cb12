import type { KeyKind } from "@gym-check/common";

export const KEY_KINDS: Record<KeyKind, { label: string; hint: string }> = {
  display: {
    label: "Reception screen",
    hint: "A link that shows the check-in QR code, and nothing else.",
  },
  integration: {
    label: "Management system",
    hint: "Lets your own software create and update member accounts.",
  },
};
