export const lightColors = {
    background: '#E4ECEA',
    surface: '#FFFFFF',
    surfaceMuted: '#EFF0F1',
    border: '#D3DBDB',
    text: '#0D0E0E',
    textMuted: '#56666C',
    /** Petrol: bars and square buttons. */
    primary: '#264653',
    /** A chip or control that lies on `primary`. */
    primaryRaised: '#375866',
    onPrimary: '#FFFFFF',
    onPrimaryMuted: '#C5D4D9',
    /** Mint: an accent on `primary`. */
    highlight: '#78DBC8',
    onHighlight: '#12262E',
    /** Filled buttons, selected pills and icons on a page or card. */
    action: '#264653',
    onAction: '#FFFFFF',
    selected: '#2A9D87',
    selectedText: '#1E7060',
    selectedSurface: '#DDF3EE',
    danger: '#D1406C',
    dangerText: '#B52A55',
    dangerSurface: '#FBE7ED',
    warningText: '#7D4A00',
    warningSurface: '#FDF0D5',
    warningOnPrimary: '#FFD27D',
    dangerOnPrimary: '#FFC2D2',
    difficultyLow: '#22C55E',
    difficultyMedium: '#F59E0B',
    difficultyHigh: '#EF4444',
    backdrop: '#26465399',
    inverseSurface: '#12262E',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
    ...lightColors,
    background: '#0D0E0E',
    surface: '#1F2937',
    surfaceMuted: '#2B3746',
    border: '#3C4A5B',
    text: '#FFFFFF',
    textMuted: '#A9B6BB',
    action: '#78DBC8',
    onAction: '#12262E',
    selected: '#78DBC8',
    selectedText: '#78DBC8',
    selectedSurface: '#21434A',
    danger: '#F07A9C',
    dangerText: '#F07A9C',
    dangerSurface: '#3D2433',
    warningText: '#FFD27D',
    warningSurface: '#3B3222',
    backdrop: '#08151AB8',
    inverseSurface: '#34435A',
};
