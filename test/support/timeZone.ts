declare function setProcessTimeZone(timeZone: string): void;

/** Every test starts in UTC. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
