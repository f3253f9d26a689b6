import type { PointType } from '../../../src/domain/network/types';
import type { Place } from '../sources/places';

const BASE_SCORE_BY_TYPE: Record<PointType, { onTrail: number; offTrail: number }> = {
    hut: { onTrail: 70, offTrail: 40 },
    peak: { onTrail: 48, offTrail: 16 },
    lake: { onTrail: 44, offTrail: 14 },
    sight: { onTrail: 48, offTrail: 18 },
    trailhead: { onTrail: 48, offTrail: 18 },
    pass: { onTrail: 40, offTrail: 6 },
    junction: { onTrail: 28, offTrail: 0 },
};
const WIKIDATA_BONUS = 3;
const FOOTHILL_ELEVATION_M = 1000;
const METERS_PER_BONUS_POINT = 200;

interface ImportanceFactors {
    type: PointType;
    elevationM: number;
    isOnTrail: boolean;
    place?: Pick<Place, 'hasWikidata'>;
}

/** The score of a point that `point-search.csv` does not rank. */
export function computeImportanceScore(factors: ImportanceFactors): number {
    const { type, elevationM, isOnTrail, place } = factors;
    const baseScore = BASE_SCORE_BY_TYPE[type][isOnTrail ? 'onTrail' : 'offTrail'];
    const elevationBonus = Math.max(0, elevationM - FOOTHILL_ELEVATION_M) / METERS_PER_BONUS_POINT;
    return Math.round(baseScore + elevationBonus + (place?.hasWikidata ? WIKIDATA_BONUS : 0));
}
