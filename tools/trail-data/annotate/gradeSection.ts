import { max, sum } from 'd3-array';

import type { Difficulty, Section } from '../../../src/domain/network/types';
import { computeSlopeProfile } from './slopeProfile';
import type { TerrainRow } from './tables';

export type Grade = Pick<Section, 'difficulty' | 'hasChains'>;

const STEEP_SLOPE = 0.18;
const VERY_STEEP_SLOPE = 0.38;
const MIN_STEEP_LENGTH_M = 200;
const TREE_LINE_M = 1500;
const ALPINE_ZONE_M = 2000;
/** A shorter aid on otherwise easy ground is a handrail. */
const MIN_AIDED_LENGTH_M = 20;
const MIN_ROAD_FRACTION = 0.8;
const MAX_ROAD_STEEP_FRACTION = 0.2;

/** A difficulty applies when `minLengthM` of a section has `sac_scale` T`sacGrade` or above. */
const SAC_SCALE_THRESHOLDS = [
    { difficulty: 5, sacGrade: 5, minLengthM: 300 },
    { difficulty: 4, sacGrade: 4, minLengthM: 30 },
    { difficulty: 3, sacGrade: 3, minLengthM: 100 },
    { difficulty: 2, sacGrade: 2, minLengthM: 300 },
] as const;

function gradeSacScale(section: Section, terrain: TerrainRow): Difficulty {
    const { t1_m, t2_m, t3_m, t4_m, t5_m, t6_m } = terrain;
    const lengthsM = [t1_m, t2_m, t3_m, t4_m, t5_m, t6_m];
    const threshold = SAC_SCALE_THRESHOLDS.find(
        ({ sacGrade, minLengthM }) =>
            sum(lengthsM.slice(sacGrade - 1)) >= Math.min(minLengthM, section.distanceM / 2),
    );
    return threshold?.difficulty ?? 1;
}

function measureSteepLengthM(section: Section, minSlope: number): number {
    return sum(computeSlopeProfile(section.geometry), ({ lengthM, slope }) =>
        Math.abs(slope) >= minSlope ? lengthM : 0,
    );
}

function gradeSlope(section: Section): Difficulty {
    if (measureSteepLengthM(section, VERY_STEEP_SLOPE) >= MIN_STEEP_LENGTH_M) {
        return 3;
    }
    const minLengthM = Math.min(MIN_STEEP_LENGTH_M, section.distanceM / 2);
    return measureSteepLengthM(section, STEEP_SLOPE) >= minLengthM ? 2 : 1;
}

function gradeElevation(section: Section): Difficulty {
    const highestM = max(section.geometry, (vertex) => vertex[2]) ?? 0;
    if (highestM >= ALPINE_ZONE_M) {
        return 3;
    }
    return highestM >= TREE_LINE_M ? 2 : 1;
}

function isValleyRoad(section: Section, terrain: TerrainRow): boolean {
    return (
        terrain.road_m >= MIN_ROAD_FRACTION * section.distanceM &&
        measureSteepLengthM(section, STEEP_SLOPE) <= MAX_ROAD_STEEP_FRACTION * section.distanceM
    );
}

/** Returns the highest grade that any criterion gives. A valley road is lowered from 2 to 1. */
export function gradeSection(section: Section, terrain: TerrainRow): Grade {
    const sacDifficulty = gradeSacScale(section, terrain);
    const hasChains =
        terrain.aided_m >= MIN_AIDED_LENGTH_M || (terrain.aided_m > 0 && sacDifficulty >= 3);
    const difficulty = Math.max(
        sacDifficulty,
        gradeSlope(section),
        gradeElevation(section),
        hasChains ? 4 : 1,
    ) as Difficulty;
    const isEasyRoad = difficulty === 2 && isValleyRoad(section, terrain);
    return { difficulty: isEasyRoad ? 1 : difficulty, hasChains };
}
