import { DarkTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors, fonts } from './tokens';

const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const;

export const paperTheme: MD3Theme = {
  // Importing MD3DarkTheme would bundle the whole of Paper.
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({
    config: { ...face(fonts.medium), letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.lamp,
    onPrimary: colors.onLamp,
    background: colors.ground,
    surface: colors.card,
    surfaceVariant: colors.fill,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.fill,
    inverseOnSurface: colors.text,
    inversePrimary: colors.lamp,
    outline: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: colors.lamp,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.border,
  },
  fonts: {
    regular: face(fonts.medium),
    medium: face(fonts.medium),
    bold: face(fonts.bold),
    heavy: face(fonts.heavy),
  },
};
