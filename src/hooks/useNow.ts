import { useEffect, useState } from 'react';
import { useCurrentUser } from '@/contexts/SessionContext';
import { getLocalDate, MINUTE_MS } from '@/utils/dates';

/** The current instant, renewed every minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}

/** Today's date in `timeZone`, which defaults to that of the user's store. */
export function useToday(timeZone?: string): string {
  const user = useCurrentUser();
  return getLocalDate(useNow(), timeZone ?? user.timeZone);
}
