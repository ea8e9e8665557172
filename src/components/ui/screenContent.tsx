import { createContext, use, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { GUTTER } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

export const ScreenPaddingContext = createContext({ horizontal: GUTTER, bottom: GUTTER });

/** The padding of a `Screen`'s content, for a list that does its own scrolling. */
export function useContentStyle() {
  const { horizontal, bottom } = use(ScreenPaddingContext);
  return { paddingHorizontal: horizontal, paddingTop: 4, paddingBottom: bottom };
}

/** Spins only for a refresh that the user pulled, not for background refetches. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  function handleRefresh() {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  // Offline, a refetch stays paused until the connection returns.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.primary]}
    />
  );
}
