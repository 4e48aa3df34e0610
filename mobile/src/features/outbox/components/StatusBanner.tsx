import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useOverlays } from '../../../components/overlays';
import { Tappable } from '../../../components/Tappable';
import { health } from '../../../store/health';
import { useStored } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import { counted } from '../../../utils/wording';
import { selectFailed } from '../lib/unsent';
import { RefusedSheet } from './RefusedSheet';

export function StatusBanner() {
  const { present } = useOverlays();
  const offline = useStored(health.selectors.isOffline);
  const overBudget = useStored(
    state =>
      state.health.overBudget &&
      state.outbox.items.some(item => item.state !== 'sent'),
  );
  const unsaved = useStored(state => state.health.unsaved.length > 0);
  const refused = useStored(state => selectFailed(state).length);

  const failures = `${counted(refused, 'item')} couldn’t be sent. Tap to review.`;
  const review = () => present(close => <RefusedSheet onClose={close} />);

  return offline || overBudget || unsaved || refused > 0 ? (
    <View style={styles.banner}>
      {offline && (
        <Notice
          tone="muted"
          icon={WifiOff}
          text="You’re offline. We’ll send when you’re back."
        />
      )}
      {overBudget && (
        <Notice
          tone="lamp"
          icon={Hourglass}
          text="You’ve sent a lot at once. The rest will go out in a few minutes."
        />
      )}
      {unsaved && (
        <Notice text="Couldn’t save to this phone. Free up some space, and keep the app open until all is sent." />
      )}
      {refused > 0 && (
        <Tappable aria-label={failures} onPress={review}>
          <Notice text={failures} />
        </Tappable>
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
