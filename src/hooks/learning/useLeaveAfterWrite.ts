import { useAppNavigation } from '@/navigation/types';
import type { WriteOutcome } from '@/services/offline/writeTypes';

/** Returns a function that closes an editor unless its write was refused. */
export function useLeaveAfterWrite() {
  const navigation = useAppNavigation();
  return ({ status }: WriteOutcome) => {
    // The user may have left while the photos were uploading.
    if (status !== 'refused' && navigation.isFocused()) navigation.goBack();
  };
}
