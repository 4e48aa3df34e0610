import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { textDirection } from '@porchlight/domain/text';
import { Typography, type TypographyProps } from './Typography';

export type MemberTextProps = Omit<TypographyProps, 'children'> & {
  text: string;
  children?: ReactNode;
};

/** Something that a member wrote, laid out in its own direction. */
export function MemberText({
  text,
  children = text,
  style,
  ...typography
}: MemberTextProps) {
  return text ? (
    <Typography style={[styles[textDirection(text)], style]} {...typography}>
      {children}
    </Typography>
  ) : null;
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
