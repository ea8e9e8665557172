import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/theme/useColors';
import { tabs } from './routes';
import { TabBar } from './TabBar';

interface SideRailLayoutProps {
  /** The stack, with the tabs at the bottom. */
  routes: Route<string>[];
  onSelectTab(name: string): void;
}

/** The tab of the topmost pushed screen that has one, or else the tab below the stack. */
function getActiveTabName([tabsRoute, ...pushedRoutes]: Route<string>[]): string {
  const pushedTabNames = pushedRoutes
    .map(({ name }) => `${name}Tab`)
    .filter((name) => tabs.some((tab) => tab.name === name));
  return (
    pushedTabNames.at(-1) ?? (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'HomeTab'
  );
}

/** Wraps the whole stack, so that a tablet keeps its rail beside pushed screens too. */
export function SideRailLayout({
  routes,
  onSelectTab,
  children,
}: PropsWithChildren<SideRailLayoutProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <View style={[styles.layout, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isWide && (
        <TabBar position="side" activeName={getActiveTabName(routes)} onSelect={onSelectTab} />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  content: { flex: 1, overflow: 'hidden' },
}));
