import { isSectionClosed } from '../network/closure';
import type { Traversal } from '../network/traversal';
import { applyPace } from './applyPace';
import type { RouteStep, RoutingOptions } from './types';

export type StepOptions = Pick<RoutingOptions, 'tripDate' | 'pacePercent'>;

/** `legPaths` holds the traversals of each leg. Their `timeMin` must not include the pace yet. */
export function createRouteSteps(
    legPaths: readonly (readonly Traversal[])[],
    { tripDate, pacePercent }: StepOptions,
): RouteStep[] {
    const steps: RouteStep[] = [];
    let startDistanceM = 0;
    let startTimeMin = 0;
    legPaths.forEach((path, legIndex) => {
        for (const traversal of path) {
            const timeMin = applyPace(traversal.timeMin, pacePercent);
            const isClosed = isSectionClosed(traversal.section, tripDate);
            steps.push({ ...traversal, timeMin, legIndex, startDistanceM, startTimeMin, isClosed });
            startDistanceM += traversal.section.distanceM;
            startTimeMin += timeMin;
        }
    });
    return steps;
}
