import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { arrange } from '../theme/arrange';
import { colors, radii, sizes, space, typeScale } from '../theme/tokens';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

type FieldFrameProps = {
  label?: string;
  hint?: string;
  error?: string;
  counter?: ReactNode;
  children: ReactNode;
};

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {label ? (
        <View style={arrange.row}>
          <Typography variant="label" tone="muted" style={arrange.fill}>
            {label}
          </Typography>
          {counter}
        </View>
      ) : null}
      {children}
      {error ? (
        <Announced text={error} />
      ) : hint ? (
        <Typography variant="caption" tone="soft">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

function Announced({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <Typography role="alert" variant="label" tone="danger">
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.sm } });

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.media,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  text: {
    ...typeScale.body,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.lamp },
  invalid: { borderColor: colors.danger },
});

export const inputLook = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  placeholderTextColor: colors.soft,
  // Android would paint it opaque over the selected text, and has it from its theme anyway.
  selectionColor: Platform.select({ ios: colors.lamp }),
} as const;
