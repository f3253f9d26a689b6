import { POINT_TYPES, type Point, type PointType } from '../network/types';

export const SEARCH_MODES = ['all', 'peaks', 'passes', 'lakesAndSights', 'junctions'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

const POINT_TYPES_BY_MODE: Record<SearchMode, readonly PointType[]> = {
    all: POINT_TYPES,
    peaks: ['peak'],
    passes: ['pass'],
    lakesAndSights: ['lake', 'sight'],
    junctions: ['junction'],
};

export function isInSearchMode(point: Point, searchMode: SearchMode): boolean {
    return POINT_TYPES_BY_MODE[searchMode].includes(point.type);
}
