import { normalizeSearchText } from '../search/normalizeSearchText';

const MAX_SLUG_LENGTH = 60;

/**
 * Keeps only ASCII letters and digits, which every file system and GPS device accepts. The prefix
 * rules out an empty name and the names that Windows reserves.
 */
export function createGpxFileName(routeName: string): string {
    const words = normalizeSearchText(routeName)
        .slice(0, MAX_SLUG_LENGTH)
        .match(/[a-z0-9]+/g);
    return `${['limba', ...(words ?? [])].join('-')}.gpx`;
}
