import { NavigationContainer } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { Provider } from 'react-redux';
import { OverlayHost } from '../components/OverlayHost';
import { useSessionState } from '../features/account/lib/session';
import { selectStep, type Step } from '../features/account/lib/steps';
import { BirthDateScreen } from '../screens/auth/BirthDateScreen';
import { ClosedAccount } from '../screens/auth/ClosedAccount';
import { ConfirmEmailScreen } from '../screens/auth/ConfirmEmailScreen';
import { InviteCodeScreen } from '../screens/auth/InviteCodeScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { RuntimeContext, useStored } from '../store/hooks';
import { navigationTheme } from '../theme/libraryThemes';
import { GuestNavigator } from './GuestNavigator';
import { MemberNavigator } from './MemberNavigator';

const stages: Record<Step, ComponentType> = {
  unknown: OpeningScreen,
  birthDate: BirthDateScreen,
  verifyEmail: ConfirmEmailScreen,
  inviteCode: InviteCodeScreen,
  profile: ProfileSetupScreen,
  member: MemberNavigator,
  closed: ClosedAccount,
};

function Stage({ Screens }: { Screens: ComponentType }) {
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Screens />
      </OverlayHost>
    </NavigationContainer>
  );
}

function AccountStage() {
  const step = useStored(selectStep);
  return <Stage key={step} Screens={stages[step]} />;
}

/** The one place that decides, from the account's state, which screens exist. */
export function Gate() {
  const { runtime, failure } = useSessionState();
  if (failure) {
    throw failure;
  }
  if (!runtime) {
    return runtime === null && <Stage Screens={GuestNavigator} />;
  }
  return (
    <RuntimeContext key={runtime.me} value={runtime}>
      <Provider store={runtime.store}>
        <AccountStage />
      </Provider>
    </RuntimeContext>
  );
}
