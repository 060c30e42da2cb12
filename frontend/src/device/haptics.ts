import * as Haptics from "expo-haptics";

/** A phone without a motor rejects, and the screen says the same thing anyway. */
function play(feedback: () => Promise<void>): () => void {
  return () =>
    void Promise.resolve()
      .then(feedback)
      .catch(() => undefined);
}

export const haptics = {
  select: play(() => Haptics.selectionAsync()),
  tap: play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: play(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  ),
  /** Success with a thump after it, for a completed week, a challenge, a level or a medal. */
  celebrate: play(async () => {
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  }),
  warning: play(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  ),
};
