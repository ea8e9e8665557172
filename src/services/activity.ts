let lastActivityTime = 0;

/** Notes that someone is using the device. A shared tablet locks when nobody has for a while. */
export function recordActivity(): void {
  lastActivityTime = Date.now();
}

/** Makes the device idle until its next use. */
export function clearActivity(): void {
  lastActivityTime = 0;
}

export function getIdleMs(): number {
  return Date.now() - lastActivityTime;
}
