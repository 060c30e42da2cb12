/** Waits for `event`, or for `limitMs`. Unlike a listener's own timeout, it leaves no timer behind. */
export async function waitAtMost(
  limitMs: number,
  event: Promise<unknown>,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const limit = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, limitMs);
  });
  try {
    await Promise.race([event, limit]);
  } finally {
    clearTimeout(timer);
  }
}
