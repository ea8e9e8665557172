import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import type { SignedOutRoutes } from './routes/auth';
import { renderStackPane } from './StackPane';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackPane}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
