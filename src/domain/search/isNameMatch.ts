import { normalizeSearchText } from './normalizeSearchText';

/** True when `name` contains every word of `query`, ignoring case and diacritics. */
export function isNameMatch(name: string, query: string): boolean {
    const normalizedName = normalizeSearchText(name);
    return normalizeSearchText(query)
        .split(' ')
        .every((word) => normalizedName.includes(word));
}
