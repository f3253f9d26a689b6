import { z } from 'zod';

import { findSection, getSection } from '../network/lookup';
import { createTraversal, type Traversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { sliceTraversal } from '../profile/sliceTraversal';
import { createRouteSteps, type StepOptions } from '../routing/routeSteps';
import { computeRouteTotals } from '../routing/routeTotals';
import type { ComputedRoute } from '../routing/types';

/** The first waypoint of a route that starts between two points. No point has this id. */
export const POSITION_WAYPOINT_ID = '@position';

const traversalReferenceSchema = z.object({ sectionId: z.string(), isForward: z.boolean() });

/** The exact sections of a hike. Unlike a plan, it is never routed again. */
export const hikePathSchema = z.object({
    legs: z.array(z.array(traversalReferenceSchema).min(1)).min(1),
    /** The length of the first section that lies before the start. */
    startOffsetM: z.number().nonnegative(),
});

export type HikePath = z.infer<typeof hikePathSchema>;

/** Omits each empty leg of `legPaths`. */
export function createHikePath(
    legPaths: readonly (readonly Traversal[])[],
    startOffsetM = 0,
): HikePath {
    const legs = legPaths
        .filter((path) => path.length > 0)
        .map((path) =>
            path.map(({ section, isForward }) => ({ sectionId: section.id, isForward })),
        );
    return { legs, startOffsetM };
}

export function getRoutePath({ legs, steps }: ComputedRoute): HikePath {
    return createHikePath(
        legs.map((_, legIndex) => steps.filter((step) => step.legIndex === legIndex)),
    );
}

/** False when an update of the trail data has removed a section of a stored `path`. */
export function isPathInNetwork(network: TrailNetwork, path: HikePath): boolean {
    return path.legs.flat().every(({ sectionId }) => findSection(network, sectionId));
}

/** Also detaches the trimmed end of the section, so that the map joins no other line to it. */
function trimTraversal(traversal: Traversal, startOffsetM: number): Traversal {
    const slice = sliceTraversal(traversal, startOffsetM);
    const trimmedEnd = traversal.isForward ? 'fromPointId' : 'toPointId';
    return { ...slice, section: { ...slice.section, [trimmedEnd]: POSITION_WAYPOINT_ID } };
}

/** `path` must have at least one leg. */
export function createHikeRoute(
    network: TrailNetwork,
    path: HikePath,
    options: StepOptions,
): ComputedRoute {
    const legPaths = path.legs.map((leg) =>
        leg.map(({ sectionId, isForward }) =>
            createTraversal(getSection(network, sectionId), isForward),
        ),
    );
    const pointIds = [
        legPaths[0][0].fromPointId,
        ...legPaths.map((leg) => leg[leg.length - 1].toPointId),
    ];
    if (path.startOffsetM > 0) {
        legPaths[0][0] = trimTraversal(legPaths[0][0], path.startOffsetM);
        pointIds[0] = POSITION_WAYPOINT_ID;
    }
    const legs = path.legs.map((leg, legIndex) => ({
        fromPointId: pointIds[legIndex],
        toPointId: pointIds[legIndex + 1],
        sectionIds: leg.map(({ sectionId }) => sectionId),
        direction: leg.map(({ isForward }) => isForward),
    }));
    const steps = createRouteSteps(legPaths, options);
    return { pointIds, legs, steps, totals: computeRouteTotals(steps) };
}
