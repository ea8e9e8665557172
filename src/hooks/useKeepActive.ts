import { useEffect } from 'react';
import { recordActivity } from '@/services/activity';

const INTERVAL_MS = 10_000;

/** Counts as use of the device while `isActive`, such as while a video plays. */
export function useKeepActive(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    const interval = setInterval(recordActivity, INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);
}
