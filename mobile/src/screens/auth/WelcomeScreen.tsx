import { StyleSheet, View } from 'react-native';
import { Frame } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { ScrollBody } from '../../components/ScrollBody';
import { Typography } from '../../components/Typography';
import { PorchScene } from '../../features/account/components/PorchScene';
import { useSessionState } from '../../features/account/lib/session';
import { space } from '../../theme/tokens';
import type { ScreenProps } from '../../utils/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { notice } = useSessionState();
  return (
    <Frame leading={null}>
      <ScrollBody>
        <Notice tone="lamp" text={notice} />
        <View style={styles.hero}>
          <PorchScene />
          <Typography role="heading" variant="display" centred>
            Porchlight
          </Typography>
          <Typography tone="muted" centred>
            A private place for your town to share, talk and meet. The light is
            on for people who were invited.
          </Typography>
        </View>
        <PillButton
          label="Create account"
          onPress={() => navigation.navigate('SignUp')}
        />
        <PillButton
          look="quiet"
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Typography variant="caption" tone="soft" centred>
          You need an invite code, and to be 16 or older.
        </Typography>
      </ScrollBody>
    </Frame>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: space.xl,
  },
});
