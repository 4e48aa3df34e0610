import { LostPasswordScreen } from '../screens/auth/LostPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ownHeaders, Stack } from './stack';

export function GuestNavigator() {
  return (
    <Stack.Navigator screenOptions={ownHeaders}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="LostPassword" component={LostPasswordScreen} />
    </Stack.Navigator>
  );
}
