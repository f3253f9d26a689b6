import { pairs, sum } from 'd3-array';

import type { Section } from '../../../src/domain/network/types';

/** A smaller reversal of slope is noise in the elevation model. */
const MIN_REVERSAL_M = 5;

/** Returns the two ends and each top or bottom that stands out by `MIN_REVERSAL_M` or more. */
function findTurningElevations(elevationsM: readonly number[]): number[] {
    const turnsM = [elevationsM[0]];
    let direction = 0;
    for (const elevationM of elevationsM) {
        const changeM = elevationM - turnsM[turnsM.length - 1];
        if (changeM * direction > 0) {
            turnsM[turnsM.length - 1] = elevationM;
        } else if (Math.abs(changeM) >= MIN_REVERSAL_M) {
            turnsM.push(elevationM);
            direction = Math.sign(changeM);
        }
    }
    return [elevationsM[0], ...turnsM.slice(1, -1), elevationsM[elevationsM.length - 1]];
}

/** `ascentM - descentM` always equals the last elevation minus the first. */
export function computeClimb(
    elevationsM: readonly number[],
): Pick<Section, 'ascentM' | 'descentM'> {
    const changesM = pairs(findTurningElevations(elevationsM), (from, to) => to - from);
    return {
        ascentM: sum(changesM, (changeM) => Math.max(0, changeM)),
        descentM: sum(changesM, (changeM) => Math.max(0, -changeM)),
    };
}
