import { greatest } from 'd3-array';

import type { Point, TrailNetwork } from '../network/types';
import { normalizeSearchText } from './normalizeSearchText';
import { getSearchIndex, type SearchResult } from './searchIndex';
import { isInSearchMode, type SearchMode } from './searchMode';

export type { SearchResult };

export const MAX_SEARCH_RESULT_COUNT = 30;

/** For each rank, best first, the substrings that a line of the index must contain. */
function listPatternsByRank(words: string[]): string[][] {
    const phrase = words.join(' ');
    const exactPatterns = [`\n ${phrase} \n`];
    const prefixPatterns = [`\n ${phrase}`];
    const wordPrefixPatterns = words.map((word) => ` ${word}`);
    return [exactPatterns, prefixPatterns, wordPrefixPatterns, words];
}

/**
 * Returns the points that have a name with all words of `query`, ordered exact, prefix, word
 * prefix, substring, and then by `importanceScore`. A blank query matches nothing.
 */
export function searchPoints(
    network: TrailNetwork,
    query: string,
    searchMode: SearchMode,
    isCandidate: (point: Point) => boolean = () => true,
): SearchResult[] {
    const words = normalizeSearchText(query).match(/\S+/g);
    if (!words) {
        return [];
    }
    const { text, entriesByLineEnd } = getSearchIndex(network);
    const results = new Map<Point, SearchResult>();

    for (const patterns of listPatternsByRank(words)) {
        const longestPattern = greatest(patterns, (pattern) => pattern.length) ?? '';
        let lineEnd = 0;
        while (results.size < MAX_SEARCH_RESULT_COUNT) {
            const matchOffset = text.indexOf(longestPattern, lineEnd);
            if (matchOffset === -1) {
                break;
            }
            lineEnd = text.indexOf('\n', matchOffset + 1);
            const entry = entriesByLineEnd.get(lineEnd);
            if (
                entry &&
                !results.has(entry.result.point) &&
                isInSearchMode(entry.result.point, searchMode) &&
                patterns.every((pattern) => entry.line.includes(pattern)) &&
                isCandidate(entry.result.point)
            ) {
                results.set(entry.result.point, entry.result);
            }
        }
    }
    return [...results.values()];
}
