/** The product reads the time through `Date.now`. Timers stay real. A page can run this too. */
export function shiftClock(byMs: number) {
  // Playwright's own clock may take the global's place later.
  const RealDate = Date;
  Date.now = () => new RealDate().getTime() + byMs;
}

export const clockShift = () => Date.now() - new Date().getTime();
