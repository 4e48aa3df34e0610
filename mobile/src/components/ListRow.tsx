import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '../theme/arrange';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

type ListRowProps = TappableProps & {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Shown inside the tappable area. */
  trailing?: ReactNode;
  danger?: boolean;
};

export function ListRow({
  title,
  detail,
  icon: Icon,
  leading,
  trailing,
  danger,
  style,
  ...tappable
}: ListRowProps) {
  const tone = danger ? 'danger' : 'text';
  return (
    <Tappable style={[styles.row, style]} {...tappable}>
      {Icon && (
        <View style={styles.icon}>
          <Icon size={sizes.icon} color={colors[tone]} />
        </View>
      )}
      {leading}
      <View style={arrange.fill}>
        <Typography variant="strong" tone={tone} numberOfLines={2}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.field,
    paddingVertical: space.sm,
  },
  icon: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.fill },
});
