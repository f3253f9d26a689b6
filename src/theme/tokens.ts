import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { small: 6, card: 12, sheet: 20, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MAP_MARGIN = spacing.md;
export const TOUCH_TARGET_SIZE = 48;
export const SQUARE_BUTTON_SIZE = 50;
export const MAX_FONT_SCALE = 1.5;

/** Separates a floating card from the map. Cards on a page have no shadow. */
export const FLOATING_SHADOW = '0 2px 8px rgba(13, 14, 14, 0.18)';

export const fontFamily = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
} as const;

export const typography = {
    display: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
    bodyStrong: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 22 },
    bodyMedium: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
    labelStrong: { fontFamily: fontFamily.bold, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 20 },
    bodySmall: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
