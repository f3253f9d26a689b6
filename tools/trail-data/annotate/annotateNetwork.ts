import type { TrailNetwork } from '../../../src/domain/network/types';
import { applyDescriptions } from './applyDescriptions';
import { applyDifficulty } from './applyDifficulty';
import { type AnnotationTables, readAnnotationTables } from './tables';
import { applyPublishedTimes } from './times/applyPublishedTimes';
import { applyTimeOverrides } from './times/applyTimeOverrides';

/**
 * Replaces the times, time sources, difficulty, `hasChains` and descriptions. The result does not
 * depend on the previous values of those fields.
 */
export function annotateNetwork(
    network: TrailNetwork,
    tables: AnnotationTables = readAnnotationTables(),
): TrailNetwork {
    // The pace model uses the difficulty, so grading comes first.
    const graded = applyDifficulty(network.sections, tables.terrain, tables.difficultyOverrides);
    const timed = applyPublishedTimes(graded, tables.publishedTimes, tables.timeSources);
    return {
        ...network,
        points: applyDescriptions(network.points, tables.descriptions),
        sections: applyTimeOverrides(timed, tables.timeOverrides),
    };
}
