import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '../theme/arrange';
import { colors, radii, sizes, space } from '../theme/tokens';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  text: string | null | undefined;
  tone?: 'danger' | 'muted' | 'lamp';
  icon?: LucideIcon;
  /** Buttons, shown below the text. */
  children?: ReactNode;
};

export function Notice({
  text,
  tone = 'danger',
  icon: Icon = CircleAlert,
  children,
}: NoticeProps) {
  useAnnouncement(text);
  return text ? (
    <View style={[styles.notice, styles[tone]]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} style={arrange.row}>
        <Icon size={sizes.icon} color={colors[tone]} />
        <Typography variant="caption" style={arrange.fill}>
          {text}
        </Typography>
      </View>
      {children ? <View style={arrange.wrap}>{children}</View> : null}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radii.media },
  danger: { backgroundColor: colors.dangerWash },
  muted: { backgroundColor: colors.fill },
  lamp: { backgroundColor: colors.lampWash },
});
