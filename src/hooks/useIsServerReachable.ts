import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from './useIsOnline';

/** True while the device is online and its latest request got a response. */
export function useIsServerReachable(): boolean {
  const isServerReachable = useStore(useSession().connection, (state) => state.isServerReachable);
  return useIsOnline() && isServerReachable;
}
