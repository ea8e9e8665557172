import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/theme/useColors';
import { TabBar } from './TabBar';

interface SideRailLayoutProps {
  tabsRoute: Route<string> | undefined;
  onSelectTab(name: string): void;
}

/** Wraps the whole stack, so that a tablet keeps its rail beside pushed screens too. */
export function SideRailLayout({
  tabsRoute,
  onSelectTab,
  children,
}: PropsWithChildren<SideRailLayoutProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const activeName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'HomeTab';
  return (
    <View style={[styles.layout, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isWide && <TabBar position="side" activeName={activeName} onSelect={onSelectTab} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { flex: 1, overflow: 'hidden' },
}));
