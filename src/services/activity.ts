let lastActivityTime = 0;

/** Notes that someone is using the device. A shared tablet locks when nobody has for a while. */
export function recordActivity(): void {
  lastActivityTime = Date.now();
}

/** Counts from the epoch until the first activity, so a session restored at launch starts out idle. */
export function getIdleMs(): number {
  return Date.now() - lastActivityTime;
}
