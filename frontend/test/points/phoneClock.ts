let moved;

afterEach(() => moved?.mockRestore());

/** Sets the phone's clock ahead for the rest of the test, and leaves its timers real. */
export function movePhoneClock(byMs: number) {
  const realNow = Date.now;
  moved = jest.spyOn(Date, "now").mockImplementation(() => realNow() + byMs);
}
