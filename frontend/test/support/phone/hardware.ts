/** The vibration motor and the screen's auto-lock. */
export const hardware = {
  /** Each haptic, as `{kind, atMs}`. */
  haptics: [],
  keepAwakeTags: new Set(),
  reset() {
    Object.assign(hardware, { haptics: [], keepAwakeTags: new Set() });
  },
};

const buzz = async (kind = "selection") =>
  void hardware.haptics.push({ kind, atMs: Date.now() });

export const expoHaptics = {
  ImpactFeedbackStyle: { Light: "light", Medium: "medium" },
  NotificationFeedbackType: { Success: "success", Warning: "warning" },
  impactAsync: buzz,
  notificationAsync: buzz,
  selectionAsync: buzz,
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async (tag) => void hardware.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void hardware.keepAwakeTags.delete(tag),
};
