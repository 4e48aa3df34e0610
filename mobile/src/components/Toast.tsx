import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { radii, sizes } from '../theme/tokens';
import type { ToastAction } from './overlays';
import { useAnnouncement } from './useAnnouncement';

const ABOVE_BARS = 150;

type ToastProps = { text: string; action?: ToastAction; onDismiss(): void };

export function Toast({ text, action, onDismiss }: ToastProps) {
  const bottom = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height + sizes.field : ABOVE_BARS,
  );
  useAnnouncement(text);
  return (
    <Snackbar
      visible
      duration={action ? 7000 : 4000}
      action={action}
      onDismiss={onDismiss}
      wrapperStyle={{ bottom }}
      style={styles.toast}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ toast: { borderRadius: radii.media } });
