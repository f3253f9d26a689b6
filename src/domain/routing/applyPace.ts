import { DEFAULT_PACE_PERCENT } from '../plan/pace';

/** Scales the time of one step to whole minutes, so that a total is the sum of the listed times. */
export function applyPace(timeMin: number, pacePercent = DEFAULT_PACE_PERCENT): number {
    return Math.round((timeMin * pacePercent) / 100);
}
