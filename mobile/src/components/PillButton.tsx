import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radii, sizes, space } from '../theme/tokens';
import { grounds, inks, type ButtonLook } from './buttonLooks';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

type PillButtonProps = TappableProps & {
  label: string;
  look?: ButtonLook;
  icon?: LucideIcon;
  busy?: boolean;
  compact?: boolean;
};

export function PillButton({
  label,
  look = 'lamp',
  icon: Icon,
  busy,
  compact,
  disabled,
  style,
  ...tappable
}: PillButtonProps) {
  const ink = inks[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, compact && styles.compact, grounds[look], style]}
      {...tappable}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={sizes.icon} color={colors[ink]} />
      ) : (
        Icon && <Icon size={sizes.icon} color={colors[ink]} />
      )}
      <Typography
        variant={compact ? 'label' : 'strong'}
        tone={ink}
        centred
        style={styles.label}
      >
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
