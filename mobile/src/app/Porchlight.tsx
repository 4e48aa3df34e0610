import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AudioSessionContext, createAudioSession } from '../audio/audioSession';
import { Recovery } from '../components/Recovery';
import { CommunityContext } from '../config/community';
import { DeviceContext } from '../device/device';
import { createSession, SessionContext } from '../features/account/lib/session';
import { WaitingLinkProvider } from '../features/account/lib/waitingLink';
import { Gate } from '../navigation/Gate';
import { paperTheme } from '../theme/libraryThemes';
import { colors } from '../theme/tokens';
import type { Services } from './services';

function Running({ firebase, device, community }: Services) {
  const [session] = useState(() => createSession(firebase, device));
  const [audioSession] = useState(createAudioSession);
  useEffect(() => session.start(), [session]);

  return (
    <DeviceContext value={device}>
      <CommunityContext value={community}>
        <AudioSessionContext value={audioSession}>
          <SessionContext value={session}>
            <WaitingLinkProvider>
              <Gate />
            </WaitingLinkProvider>
          </SessionContext>
        </AudioSessionContext>
      </CommunityContext>
    </DeviceContext>
  );
}

export function Porchlight({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <Recovery>
              <Running {...services} />
            </Recovery>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
});
