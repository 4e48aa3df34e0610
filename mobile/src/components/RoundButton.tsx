import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { grounds, inks, type ButtonLook } from './buttonLooks';
import { CountBadge, withBadge } from './CountBadge';
import { Tappable, type TappableProps } from './Tappable';

type RoundButtonProps = TappableProps & {
  label: string;
  icon: LucideIcon;
  look?: ButtonLook;
  large?: boolean;
  badge?: number;
};

export function RoundButton({
  label,
  icon: Icon,
  look = 'quiet',
  large,
  badge,
  style,
  ...tappable
}: RoundButtonProps) {
  return (
    <Tappable
      aria-label={withBadge(label, badge)}
      style={[styles.round, large && styles.large, grounds[look], style]}
      {...tappable}
    >
      <Icon size={large ? 26 : sizes.icon} color={colors[inks[look]]} />
      <CountBadge count={badge} corner />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
  },
  large: { width: 56, height: 56 },
});
