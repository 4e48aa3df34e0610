import { ActivityIndicator } from 'react-native-paper';
import { JoiningStep } from '../../features/account/components/JoiningStep';
import { health } from '../../store/health';
import { useStored } from '../../store/hooks';
import { arrange } from '../../theme/arrange';

/** Shown on a phone's first sign-in, until the server says where the account stands. */
export function OpeningScreen() {
  const spinner = (
    <ActivityIndicator aria-label="Opening Porchlight" style={arrange.fill} />
  );
  return useStored(health.selectors.isOffline) ? (
    <JoiningStep
      title="Can’t reach Porchlight"
      text="Check your connection. We’ll keep trying."
    >
      {spinner}
    </JoiningStep>
  ) : (
    spinner
  );
}
