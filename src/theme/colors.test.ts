import { darkColors, lightColors } from './colors';

const TEXT_ON_BACKGROUND = [
    ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
        ['text', 'textMuted', 'action', 'selectedText', 'dangerText', 'warningText'].map((text) => [
            text,
            background,
        ]),
    ),
    ...['primary', 'primaryRaised'].flatMap((background) =>
        ['onPrimary', 'onPrimaryMuted', 'highlight', 'warningOnPrimary', 'dangerOnPrimary'].map(
            (text) => [text, background],
        ),
    ),
    ['onAction', 'action'],
    ['onAction', 'dangerText'],
    ['onHighlight', 'highlight'],
    ['selectedText', 'selectedSurface'],
    ['dangerText', 'dangerSurface'],
    ['warningText', 'warningSurface'],
    ['highlight', 'inverseSurface'],
];

function computeRelativeLuminance(hexColor) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
    const luminances = hexColors.map(computeRelativeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['light', lightColors],
    ['dark', darkColors],
])('%s colours', (_, colors) => {
    it.each(TEXT_ON_BACKGROUND)(
        'gives %s on %s a contrast ratio of at least 4.5',
        (text, background) => {
            expect(computeContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
                4.5,
            );
        },
    );
});
