/** Waits for `event`, or for `limitMs`. Unlike a listener's own timeout, it leaves no timer behind. */
export async function waitAtMost<Result>(
  limitMs: number,
  event: Promise<Result>,
): Promise<Result | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const limit = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), limitMs);
  });
  try {
    return await Promise.race([event, limit]);
  } finally {
    clearTimeout(timer);
  }
}
