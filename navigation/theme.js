import { DarkTheme } from '@react-navigation/native';
import { colors } from '../styles/theme';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.background,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
  },
};
