/** True from `instant` itself on, as the server treats a start time and a cutoff. */
export function hasPassed(instant: string, now: Date): boolean {
  return Date.parse(instant) <= now.getTime();
}
