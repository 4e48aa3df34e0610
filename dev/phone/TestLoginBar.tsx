import {
  onAuthStateChanged,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';
import { useEffect, useState } from 'react';
import { Alert, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PillButton } from '../../mobile/src/components/PillButton';
import { colors, space } from '../../mobile/src/theme/tokens';
import { TEST_PASSWORD, testLogins } from '../seed/testLogins';

type TestLoginBarProps = { auth: Auth };

/** One-tap sign-in as a demo member, below the app while nobody is signed in. */
export function TestLoginBar({ auth }: TestLoginBarProps) {
  const [signedOut, setSignedOut] = useState(false);

  useEffect(
    () => onAuthStateChanged(auth, user => setSignedOut(!user)),
    [auth],
  );

  function signIn(email: string) {
    signInWithEmailAndPassword(auth, email, TEST_PASSWORD).catch(error =>
      Alert.alert('Can this phone reach npm run dev?', String(error)),
    );
  }

  return signedOut ? (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <ScrollView horizontal contentContainerStyle={styles.logins}>
        {testLogins.map(({ name, email }) => (
          <PillButton
            key={email}
            compact
            label={`Try as ${name}`}
            onPress={() => signIn(email)}
          />
        ))}
      </ScrollView>
    </SafeAreaView>
  ) : null;
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  logins: { gap: space.sm, padding: space.sm },
});
