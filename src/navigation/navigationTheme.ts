import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../config';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
};
