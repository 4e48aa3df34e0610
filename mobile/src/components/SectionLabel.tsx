import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Typography, type TypographyProps } from './Typography';

export function SectionLabel({ style, ...text }: TypographyProps) {
  return (
    <Typography
      role="heading"
      variant="overline"
      tone="muted"
      style={[styles.label, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: space.sm } });
