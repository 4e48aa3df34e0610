import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Typography } from './Typography';

/** Badges stop counting here, so that a badge costs few reads. */
const BADGE_CEILING = 9;

export const badgeText = (count: number) =>
  count > BADGE_CEILING ? `${BADGE_CEILING}+` : String(count);

export const withBadge = (label: string, count = 0) =>
  count > 0 ? `${label}, ${badgeText(count)} new` : label;

type CountBadgeProps = { count?: number; corner?: boolean };

export function CountBadge({ count = 0, corner }: CountBadgeProps) {
  return count > 0 ? (
    <View aria-hidden style={[styles.badge, corner && styles.corner]}>
      <Typography variant="label" tone="onLamp" maxFontSizeMultiplier={1.2}>
        {badgeText(count)}
      </Typography>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.icon,
    height: sizes.icon,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  corner: { position: 'absolute', top: -space.xs, right: -space.xs },
});
