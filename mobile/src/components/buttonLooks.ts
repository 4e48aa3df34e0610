import { StyleSheet } from 'react-native';
import { colors } from '../theme/tokens';
import type { Tone } from './Typography';

export type ButtonLook = keyof typeof grounds;

export const grounds = StyleSheet.create({
  lamp: { backgroundColor: colors.lamp },
  wash: { backgroundColor: colors.lampWash },
  quiet: { backgroundColor: colors.fill },
  danger: { backgroundColor: colors.dangerWash },
  scrim: { backgroundColor: colors.scrim },
  bare: { backgroundColor: colors.clear },
});

export const inks: Record<ButtonLook, Tone> = {
  lamp: 'onLamp',
  wash: 'lamp',
  quiet: 'text',
  danger: 'danger',
  scrim: 'text',
  bare: 'muted',
};
