import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../theme/tokens';
import { PillButton } from './PillButton';
import { Typography } from './Typography';

type HintProps = {
  icon: LucideIcon;
  title: string;
  text: string;
  action?: { label: string; onPress(): void };
};

/** What stands in place of content that is empty, gone or failed, and what to do next. */
export function Hint({ icon: Icon, title, text, action }: HintProps) {
  return (
    <View style={styles.hint}>
      <View style={styles.glow}>
        <Icon size={28} color={colors.lamp} />
      </View>
      <Typography role="heading" variant="heading" centred>
        {title}
      </Typography>
      <Typography tone="muted" centred>
        {text}
      </Typography>
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: space.sm, padding: space.xxl },
  glow: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.lampWash,
  },
  action: { marginTop: space.sm },
});
