import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { PillButton } from './PillButton';
import { useAnnouncement } from './useAnnouncement';

type JumpPillProps = { label: string; to: 'top' | 'bottom'; onPress(): void };

/** Floats over a list to say that something new waits at one end. */
export function JumpPill({ label, to, onPress }: JumpPillProps) {
  useAnnouncement(label);
  return (
    <PillButton
      compact
      label={label}
      icon={to === 'top' ? ArrowUp : ArrowDown}
      onPress={onPress}
      style={[styles.pill, { [to]: space.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', alignSelf: 'center' },
});
