import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { IncomingLinkPrompt } from '@/components/auth/IncomingLinkPrompt';
import { useCurrentUser } from '@/contexts/SessionContext';
import { filterByRole, screens } from './routes';
import { SideRailLayout } from './SideRailLayout';
import { renderStackPane } from './StackPane';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function SignedInNavigator() {
  const { role } = useCurrentUser();
  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderStackPane}
        layout={({ children, state, navigation }) => (
          <SideRailLayout
            routes={state.routes}
            onSelectTab={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })}
          >
            {children}
          </SideRailLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {filterByRole(screens, role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <IncomingLinkPrompt />
    </>
  );
}
