import { type Theme, useTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { darkColors, lightColors, type ThemeColors } from './colors';
import { fontFamily } from './tokens';

/** The React Navigation theme carries the app's colours, so navigators and screens agree. */
interface AppTheme extends Theme {
    colors: Theme['colors'] & ThemeColors;
}

function createTheme(colors: ThemeColors, isDark: boolean): AppTheme {
    return {
        dark: isDark,
        colors: { ...colors, card: colors.surface, notification: colors.danger },
        // Each font file is its own family, so no weight is requested on top of it.
        fonts: {
            regular: { fontFamily: fontFamily.regular, fontWeight: 'normal' },
            medium: { fontFamily: fontFamily.medium, fontWeight: 'normal' },
            bold: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
            heavy: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
        },
    };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export function useColors(): ThemeColors {
    return (useTheme() as AppTheme).colors;
}

export function useStyles<Styles>(createStyles: (colors: ThemeColors) => Styles): Styles {
    const colors = useColors();
    return useMemo(() => createStyles(colors), [createStyles, colors]);
}
