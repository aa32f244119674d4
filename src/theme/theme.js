// The tokens, as themes for Paper and React Navigation.
import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

import { COLOR_TOKENS, FONT_FAMILIES, TONES } from './tokens';

export const PAPER_THEME = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } }),
    colors: {
        ...MD3LightTheme.colors,
        primary: COLOR_TOKENS.accent,
        onPrimary: COLOR_TOKENS.textOnAccent,
        background: COLOR_TOKENS.page,
        surface: COLOR_TOKENS.surface,
        surfaceVariant: COLOR_TOKENS.border,
        onSurface: COLOR_TOKENS.text,
        onSurfaceVariant: COLOR_TOKENS.textSecondary,
        outlineVariant: COLOR_TOKENS.border,
        backdrop: COLOR_TOKENS.backdrop,
        error: TONES.danger.text,
    },
};

export const NAVIGATION_THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: COLOR_TOKENS.accent, background: COLOR_TOKENS.page },
};
