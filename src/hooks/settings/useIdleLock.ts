import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession, useSessionManager } from '@/contexts/SessionContext';
import { getIdleMs } from '@/services/activity';
import { useDeviceSettings } from '@/services/deviceSettings';
import { MINUTE_MS } from '@/utils/dates';

export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const CHECK_INTERVAL_MS = 5000;

function isIdle(): boolean {
  return getIdleMs() >= IDLE_TIMEOUT_MS;
}

/** Calls `check` at an interval and when the app returns to the foreground or goes online. Returns the unsubscribe. */
function subscribeToChecks(check: () => void): () => void {
  const interval = setInterval(check, CHECK_INTERVAL_MS);
  const subscriptions = [focusManager.subscribe(check), onlineManager.subscribe(check)];
  return () => {
    clearInterval(interval);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Locks an idle shared tablet. A lock is never lifted: it ends with the session. */
export function useIdleLock() {
  const isSharedTablet = useDeviceSettings((settings) => settings.isSharedTablet);
  const [isLocked, setIsLocked] = useState(() => isSharedTablet && isIdle());

  useEffect(() => {
    if (isSharedTablet) return subscribeToChecks(() => isIdle() && setIsLocked(true));
  }, [isSharedTablet]);

  return { isLocked, lock: () => setIsLocked(true) };
}

/** Ends a locked session once the server is reachable and has the queued writes. */
export function useSignOutWhenSynced(): void {
  const { api, queue, drafts } = useSession();
  const sessionManager = useSessionManager();

  useEffect(() => {
    let isMounted = true;
    const draftsAtLock = drafts.state.getState();
    // Signing out in the middle of the checklist would hide it from the person who is filling it in.
    const isChecklistInUse = () =>
      !isIdle() &&
      Object.entries(drafts.state.getState()).some(([key, draft]) => draft !== draftsAtLock[key]);

    async function signOutIfSynced() {
      if (!onlineManager.isOnline() || isChecklistInUse()) return;
      await queue.drain();
      const health = await api.request('GET /health', {}).catch(() => undefined);
      if (isMounted && health && queue.state.getState().pending.length === 0)
        await sessionManager.signOut();
    }

    void signOutIfSynced();
    const unsubscribe = subscribeToChecks(signOutIfSynced);
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [api, drafts, queue, sessionManager]);
}
