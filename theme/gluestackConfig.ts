import { createComponents, createConfig, createStyle } from '@gluestack-style/react';
import { gluestackUIConfig } from '@gluestack-ui/config';

import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';

const backdropTheme = createStyle({
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  backgroundColor: colors.backdrop,
});

// The provider resolves every component theme at launch, so this lists only those in use.
const components = createComponents({
  Button: createStyle({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    ':active': { transform: [{ scale: 0.97 }], opacity: 0.9 },
  }),
  Input: createStyle({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.input,
    ':focus': { borderColor: colors.accent },
    ':invalid': { borderColor: colors.danger, ':focus': { borderColor: colors.danger } },
    ':disabled': { opacity: opacities.disabled },
  }),
  Switch: createStyle({
    defaultProps: {
      trackColor: { false: colors.disabled, true: colors.accentBorder },
      activeThumbColor: colors.accent,
      ios_backgroundColor: colors.disabled,
    },
  }),
  ActionsheetBackdrop: backdropTheme,
  ActionsheetContent: createStyle({
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  }),
  ActionsheetDragIndicator: createStyle({
    alignSelf: 'center',
    marginTop: spacing.xs,
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  }),
  AlertDialog: createStyle({ flex: 1, alignItems: 'center', justifyContent: 'center' }),
  AlertDialogBackdrop: backdropTheme,
  AlertDialogContent: createStyle({
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderWidth: 1,
    borderRadius: radii.dialog,
    borderColor: colors.border,
    backgroundColor: colors.card,
  }),
});

export const gluestackConfig = {
  ...createConfig({
    aliases: gluestackUIConfig.aliases,
    plugins: gluestackUIConfig.plugins,
    tokens: { colors, space: spacing, radii },
  }),
  components,
};
