import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIncomingLink } from '@/contexts/IncomingLinkContext';
import { AcceptInviteScreen } from '@/screens/auth/AcceptInviteScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { PasteLinkScreen } from '@/screens/auth/PasteLinkScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import type { SignedOutRoutes } from './routes/auth';
import { renderStackPane } from './StackPane';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

/** A link's screen replaces the others. Its token is a prop, so it never enters the navigation state. */
export function SignedOutNavigator() {
  const { link } = useIncomingLink();
  const LinkScreen = link?.kind === 'invite' ? AcceptInviteScreen : ResetPasswordScreen;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackPane}>
      {link ? (
        <Stack.Screen name="AccessLink">
          {() => <LinkScreen key={link.token} token={link.token} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
