import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '@/theme/colors';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.tabBar,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.danger,
  },
};
