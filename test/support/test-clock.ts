/** Runs at real speed from the instant it was last set to, so timestamps stay in order. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant: string | Date) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
