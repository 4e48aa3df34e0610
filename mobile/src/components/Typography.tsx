import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typeScale } from '../theme/tokens';

export type Tone = keyof typeof tones;

export type TypographyProps = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  children: ReactNode;
};

export function Typography({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...text
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[variants[variant], tones[tone], centred && styles.centred, style]}
      {...text}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const tones = StyleSheet.create({
  text: { color: colors.text },
  muted: { color: colors.muted },
  soft: { color: colors.soft },
  lamp: { color: colors.lamp },
  onLamp: { color: colors.onLamp },
  danger: { color: colors.danger },
  success: { color: colors.success },
});

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
