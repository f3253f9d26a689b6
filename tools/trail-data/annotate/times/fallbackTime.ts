import { estimateWalkingTimeMin } from '../../../../src/domain/network/walkingTime';

export interface PathTotals {
    distanceM: number;
    ascentM: number;
    descentM: number;
}

/** The time for a trail that no source covers, rounded to 5 minutes and never below 1. */
export function computeFallbackTimeMin({ distanceM, ascentM, descentM }: PathTotals): number {
    return Math.max(1, 5 * Math.round(estimateWalkingTimeMin(distanceM, ascentM, descentM) / 5));
}
