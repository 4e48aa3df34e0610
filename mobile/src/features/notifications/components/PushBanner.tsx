import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { namesAnyOf } from '@porchlight/domain/ids';
import { SECOND } from '@porchlight/domain/limits';
import type { Notification } from '@porchlight/domain/notifications';
import { RoundButton } from '../../../components/RoundButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDevice } from '../../../device/device';
import { useStored } from '../../../store/hooks';
import { selectHidden } from '../../../store/selectors';
import { arrange } from '../../../theme/arrange';
import { colors, radii, sizes, space } from '../../../theme/tokens';
import { logFailure } from '../../../utils/errors';
import { NotificationRow } from './NotificationRow';

const SHOWN_MS = 5 * SECOND;

export function PushBanner() {
  const { push } = useDevice();
  const { top } = useSafeAreaInsets();
  const hidden = useStored(selectHidden);
  const [shown, setShown] = useState<Notification | null>(null);
  const dismiss = () => setShown(null);
  useAnnouncement(shown && 'New notification');

  useEffect(() => {
    push?.register().catch(logFailure('registering for notifications'));
    return push?.onMessage(setShown);
  }, [push]);

  useEffect(() => {
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return shown && !namesAnyOf(shown.id, hidden) ? (
    <View
      role="status"
      aria-label="New notification"
      style={[styles.banner, { marginTop: top }]}
    >
      <View style={arrange.fill}>
        <NotificationRow key={shown.id} row={shown} onOpen={dismiss} />
      </View>
      <RoundButton
        label="Dismiss notification"
        icon={X}
        look="bare"
        onPress={dismiss}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  // Below the header, so that it never covers Back or the bell.
  banner: {
    position: 'absolute',
    top: sizes.touch + space.xl,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.lampEdge,
    backgroundColor: colors.raised,
  },
});
