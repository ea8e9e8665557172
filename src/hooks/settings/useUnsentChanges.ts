import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';

/** Autosaves are left out: their content is a draft on this device either way. */
export function useUnsentChanges() {
  const { pending, refused } = useStore(useSession().queue.state);
  return { pending: pending.filter((write) => !write.isAutosave), refused };
}
