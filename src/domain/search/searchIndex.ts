import { memoizeByObject } from '../memoizeByObject';
import type { Point, TrailNetwork } from '../network/types';
import { normalizeSearchText } from './normalizeSearchText';

export interface SearchResult {
    point: Point;
    /** The name, translated name or alternative name that matches best, as the data spells it. */
    matchedName: string;
}

/**
 * All names in one string, so that native `indexOf` does the scanning: Hermes has no JIT to speed
 * up a loop over the names.
 */
export interface SearchIndex {
    /**
     * One normalised name a line, by descending `importanceScore`. Every word has a space on both
     * sides and every line has a line feed on both sides: "\n morskie oko \n rysy \n".
     */
    text: string;
    /** Keyed by the offset in `text` of the line feed that ends the line. */
    entriesByLineEnd: Map<number, SearchEntry>;
}

export interface SearchEntry {
    /** Includes both line feeds. */
    line: string;
    result: SearchResult;
}

function listNamesByImportance(points: readonly Point[]): SearchResult[] {
    const sortedPoints = [...points].sort((a, b) => b.importanceScore - a.importanceScore);
    const results: SearchResult[] = [];
    for (const point of sortedPoints) {
        const names = new Set([point.name, point.namePl, point.nameSk, ...point.altNames]);
        for (const matchedName of names) {
            if (matchedName) {
                results.push({ point, matchedName });
            }
        }
    }
    return results;
}

export const getSearchIndex = memoizeByObject((network: TrailNetwork): SearchIndex => {
    const results = listNamesByImportance(network.points);
    // One call for all names, because each `normalize` call is expensive on Hermes.
    const lines = normalizeSearchText(results.map((result) => result.matchedName).join('\n'))
        .split('\n')
        .map((name) => ` ${name.trim()} `);

    const entriesByLineEnd = new Map<number, SearchEntry>();
    let lineEnd = 0;
    results.forEach((result, index) => {
        lineEnd += lines[index].length + 1;
        entriesByLineEnd.set(lineEnd, { line: `\n${lines[index]}\n`, result });
    });
    return { text: `\n${lines.join('\n')}\n`, entriesByLineEnd };
});
