import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/contexts/SessionContext';

/** Autosaves are left out: their content is a draft on this device either way. */
export function useUnsentChanges() {
  const { queue } = useSession();
  const pending = useStore(
    queue.state,
    useShallow((state) => state.pending.filter((write) => !write.isAutosave)),
  );
  const refused = useStore(queue.state, (state) => state.refused);
  return { pending, refused };
}
