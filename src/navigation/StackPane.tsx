import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { PaneContext, type Pane } from '@/contexts/PaneContext';

/** Gives each pushed screen its back button. */
function StackPane({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const isRoot = useRoute().key === navigation.getState()?.routes[0]?.key;
  const pane = useMemo<Pane>(
    () => ({
      kind: 'single',
      isAboveTabBar: false,
      onBack: isRoot ? undefined : () => navigation.goBack(),
    }),
    [isRoot, navigation],
  );
  return <PaneContext value={pane}>{children}</PaneContext>;
}

export function renderStackPane({ children }: { children: ReactElement }) {
  return <StackPane>{children}</StackPane>;
}
