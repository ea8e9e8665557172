import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { PaneContext, type Pane } from '@/contexts/PaneContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';
import { filterByRole, tabs } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { role } = useCurrentUser();
  const isWide = useIsWide();
  const pane = useMemo<Pane>(() => ({ kind: 'single', isAboveTabBar: !isWide }), [isWide]);
  return (
    <PaneContext value={pane}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) =>
          !isWide && (
            <TabBar
              position="bottom"
              activeName={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name)}
            />
          )
        }
      >
        {filterByRole(tabs, role).map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </PaneContext>
  );
}
