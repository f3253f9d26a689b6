import { bisectLeft, bisectRight, cumsum, mean } from 'd3-array';
import simplify from 'simplify-js';

import { type PlanarPoint, projectToMeters, type Vertex } from '../../../src/domain/geo/geometry';
import { lerp } from '../../../src/domain/interpolation';
import type { Point } from '../../../src/domain/network/types';
import type { GraphEdge } from '../graph/trailGraph';
import { roundPosition } from '../polyline';
import type { ElevationSampler } from '../sources/elevationModel';

type SectionEnd = Pick<Point, 'elevationM' | 'type'>;

const SMOOTHING_RADIUS_M = 15;
/** The difference between a point's elevation and the model fades out over this distance. */
const END_BLEND_DISTANCE_M = 200;
const HORIZONTAL_TOLERANCE_M = 1.7;
const VERTICAL_TOLERANCE_M = 2;

/** Replaces the ground above a cave or below a bridge with a straight line between its ends. */
function interpolateOffGround(
    elevationsM: number[],
    distancesM: number[],
    edges: readonly GraphEdge[],
): number[] {
    const groundIndexes = [...elevationsM.keys()].filter(
        (index) =>
            (edges[index - 1]?.way.isOnGround ?? true) || (edges[index]?.way.isOnGround ?? true),
    );
    return elevationsM.map((elevationM, index) => {
        const rank = bisectLeft(groundIndexes, index);
        const [before, after] = [groundIndexes[rank - 1], groundIndexes[rank]];
        if (after === index) {
            return elevationM;
        }
        const fraction =
            (distancesM[index] - distancesM[before]) / (distancesM[after] - distancesM[before]);
        return lerp(elevationsM[before], elevationsM[after], fraction);
    });
}

/** A moving average whose window narrows at the ends, so that it stays centred. */
function smoothElevations(elevationsM: number[], distancesM: number[]): number[] {
    const lengthM = distancesM[distancesM.length - 1];
    return distancesM.map((distanceM, index) => {
        const radiusM = Math.min(SMOOTHING_RADIUS_M, distanceM, lengthM - distanceM);
        const start = bisectLeft(distancesM, distanceM - radiusM);
        const end = bisectRight(distancesM, distanceM + radiusM);
        return mean(elevationsM.slice(start, end)) ?? elevationsM[index];
    });
}

/** Meets each end point's elevation, and keeps the last metres to a summit below that summit. */
function fitToEnds(
    elevationsM: number[],
    distancesM: number[],
    start: SectionEnd,
    end: SectionEnd,
): number[] {
    const lengthM = distancesM[distancesM.length - 1];
    const blendDistanceM = Math.min(END_BLEND_DISTANCE_M, lengthM);
    const startOffsetM = start.elevationM - elevationsM[0];
    const endOffsetM = end.elevationM - elevationsM[elevationsM.length - 1];
    return elevationsM.map((elevationM, index) => {
        const startWeight = Math.max(0, 1 - distancesM[index] / blendDistanceM);
        const endWeight = Math.max(0, 1 - (lengthM - distancesM[index]) / blendDistanceM);
        const fittedM = elevationM + startOffsetM * startWeight + endOffsetM * endWeight;
        const nearerEnd = startWeight > endWeight ? start : end;
        const isBelowSummit =
            startWeight + endWeight > 0 &&
            nearerEnd.type === 'peak' &&
            nearerEnd.elevationM === Math.max(start.elevationM, end.elevationM);
        return isBelowSummit ? Math.min(fittedM, nearerEnd.elevationM) : fittedM;
    });
}

function findSignificantIndexes(line: PlanarPoint[], toleranceM: number): number[] {
    const keptVertices = new Set(simplify(line, toleranceM, true));
    return [...line.keys()].filter((index) => keptVertices.has(line[index]));
}

/** Rounding can give neighbours one position. Keeps the first and last vertex. */
function removeRepeatedPositions(vertices: Vertex[]): Vertex[] {
    const isRepeat = (first: Vertex, second: Vertex): boolean =>
        first[0] === second[0] && first[1] === second[1];
    const [start, end] = [vertices[0], vertices[vertices.length - 1]];
    const innerVertices = vertices
        .slice(1, -1)
        .filter((vertex, index) => !isRepeat(vertex, vertices[index]) && !isRepeat(vertex, end));
    return [start, ...innerVertices, end];
}

/** Keeps the vertices that shape either the map line or the elevation profile. */
export function createSectionGeometry(
    edges: readonly GraphEdge[],
    [start, end]: [SectionEnd, SectionEnd],
    sampleElevationM: ElevationSampler,
): Vertex[] {
    const nodes = [edges[0].from, ...edges.map((edge) => edge.to)];
    const distancesM = [0, ...cumsum(edges, (edge) => edge.lengthM)];
    const rawM = interpolateOffGround(nodes.map(sampleElevationM), distancesM, edges);
    const elevationsM = fitToEnds(smoothElevations(rawM, distancesM), distancesM, start, end);
    const profile = elevationsM.map((y, index) => ({ x: distancesM[index], y }));
    const keptIndexes = new Set([
        ...findSignificantIndexes(nodes.map(projectToMeters), HORIZONTAL_TOLERANCE_M),
        ...findSignificantIndexes(profile, VERTICAL_TOLERANCE_M),
    ]);
    const vertices = nodes
        .map(roundPosition)
        .map(({ lat, lon }, index): Vertex => [lat, lon, Math.round(elevationsM[index])])
        .filter((_, index) => keptIndexes.has(index));
    return removeRepeatedPositions(vertices);
}
