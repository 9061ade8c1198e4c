import {MD3LightTheme, configureFonts, type MD3Theme} from 'react-native-paper';

import {colors, fonts, radius} from './theme';

const paperFonts = configureFonts({
  config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0},
});

/** Every colour is given, so that none of Paper's purples remains. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.card / 3,
  fonts: paperFonts,
  colors: {
    primary: colors.accentText,
    onPrimary: colors.ground,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.onAccent,
    secondary: colors.body,
    onSecondary: colors.ground,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.accentText,
    tertiary: colors.success,
    onTertiary: colors.ground,
    tertiaryContainer: colors.successTint,
    onTertiaryContainer: colors.success,
    error: colors.danger,
    onError: colors.ground,
    errorContainer: colors.dangerTint,
    onErrorContainer: colors.danger,
    background: colors.ground,
    onBackground: colors.title,
    surface: colors.ground,
    onSurface: colors.title,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.body,
    surfaceDisabled: colors.chip,
    onSurfaceDisabled: colors.outline,
    inverseSurface: colors.title,
    inverseOnSurface: colors.ground,
    inversePrimary: colors.accent,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    shadow: colors.darkroom,
    scrim: colors.darkroom,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.ground,
      level2: colors.ground,
      level3: colors.ground,
      level4: colors.ground,
      level5: colors.ground,
    },
  },
};
