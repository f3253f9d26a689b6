const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Runs of anything but digits, letters and line feeds. */
const WORD_SEPARATORS = /[^0-9a-z\u00c0-\u1fff\n]+/g;

/** Folds case and diacritics, and replaces punctuation with single spaces. Keeps line feeds. */
export function normalizeSearchText(text: string): string {
    return (
        text
            .toLowerCase()
            .normalize('NFD')
            .replace(COMBINING_MARKS, '')
            // These letters have no Unicode decomposition.
            .replace(/ł/g, 'l')
            .replace(/ß/g, 'ss')
            .replace(WORD_SEPARATORS, ' ')
    );
}
