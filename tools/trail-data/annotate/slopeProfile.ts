import { bisectRight, pairs, range } from 'd3-array';

import { computeCumulativeDistancesM, type Vertex } from '../../../src/domain/geo/geometry';
import { lerp } from '../../../src/domain/interpolation';

/** Long enough to average out the noise of the elevation model, whose cells are about 10 m. */
const INTERVAL_LENGTH_M = 50;

export interface SlopeInterval {
    lengthM: number;
    /** Rise over run in the direction of the geometry. Negative downhill. */
    slope: number;
}

/** Divides `geometry` between two offsets into equal intervals of about `INTERVAL_LENGTH_M`. */
export function computeSlopeProfile(
    geometry: readonly Vertex[],
    startM = 0,
    endM = Infinity,
): SlopeInterval[] {
    const distancesM = computeCumulativeDistancesM(geometry);
    const lastIndex = geometry.length - 1;

    function interpolateElevationM(offsetM: number): number {
        const index = bisectRight(distancesM, offsetM) - 1;
        if (index === lastIndex) {
            return geometry[lastIndex][2];
        }
        const fraction =
            (offsetM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
        return lerp(geometry[index][2], geometry[index + 1][2], fraction);
    }

    const totalM = Math.min(endM, distancesM[lastIndex]) - startM;
    const intervalCount = Math.max(1, Math.round(totalM / INTERVAL_LENGTH_M));
    const lengthM = totalM / intervalCount;
    const elevationsM = range(intervalCount + 1).map((index) =>
        interpolateElevationM(startM + index * lengthM),
    );
    return pairs(elevationsM, (fromM, toM) => ({ lengthM, slope: (toM - fromM) / lengthM }));
}
