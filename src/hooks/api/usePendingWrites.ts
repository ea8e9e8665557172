import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/contexts/SessionContext';
import type { RequestInput, WriteEndpoint } from '@/services/api/types';
import type { QueuedWrite } from '@/services/offline/writeTypes';

export type PendingWrite<E extends WriteEndpoint> = E extends unknown
  ? Omit<QueuedWrite, 'endpoint' | 'input'> & { endpoint: E; input: RequestInput<E> }
  : never;

/** The queued writes to the given endpoints, oldest first, for showing changes that the server has not seen. */
export function usePendingWrites<E extends WriteEndpoint>(...endpoints: E[]): PendingWrite<E>[] {
  const writes = useStore(
    useSession().queue.state,
    useShallow(({ pending }) => pending.filter((write) => endpoints.includes(write.endpoint as E))),
  );
  return writes as PendingWrite<E>[];
}

/** True while a write to the record is queued. Autosaves do not count. */
export function useIsPending(recordKey: string): boolean {
  return useStore(useSession().queue.state, ({ pending }) =>
    pending.some((write) => write.recordKey === recordKey && !write.isAutosave),
  );
}
