import { lerp } from '../interpolation';
import type { Traversal } from '../network/traversal';
import { getRouteGeometry, type RouteVertex } from './routeGeometry';

const MAX_SAMPLE_SPACING_M = 50;

export type ProfileSample = Pick<RouteVertex, 'distanceM' | 'elevationM' | 'stepIndex'>;

/** Keeps every vertex, and so the extremes and the junctions, and subdivides longer segments. */
export function sampleElevationProfile(steps: readonly Traversal[]): ProfileSample[] {
    const vertices = getRouteGeometry(steps);
    const samples: ProfileSample[] = vertices.slice(0, 1);
    for (let index = 1; index < vertices.length; index++) {
        const previous = vertices[index - 1];
        const next = vertices[index];
        const lengthM = next.distanceM - previous.distanceM;
        const intervalCount = Math.ceil(lengthM / MAX_SAMPLE_SPACING_M);
        for (let intervalIndex = 1; intervalIndex < intervalCount; intervalIndex++) {
            const fraction = intervalIndex / intervalCount;
            samples.push({
                distanceM: lerp(previous.distanceM, next.distanceM, fraction),
                elevationM: lerp(previous.elevationM, next.elevationM, fraction),
                stepIndex: next.stepIndex,
            });
        }
        samples.push(next);
    }
    return samples;
}
