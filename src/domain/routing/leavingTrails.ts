import { sort } from 'd3-array';

import { getTraversalsFrom, isTraversalAllowed, type Traversal } from '../network/traversal';
import type { TrailNetwork } from '../network/types';
import { createPacedTraversal } from './pacedTraversal';

/** One of the two traversals is forbidden when the section is one-way. */
export interface LeavingTrail {
    outbound: Traversal;
    inbound: Traversal;
}

/** Returns the sections at a point by ascending time, those that cannot be entered there last. */
export function listLeavingTrails(
    network: TrailNetwork,
    pointId: string,
    pacePercent: number,
): LeavingTrail[] {
    const trails = getTraversalsFrom(network, pointId).map(({ section, isForward }) => ({
        outbound: createPacedTraversal(section, isForward, pacePercent),
        inbound: createPacedTraversal(section, !isForward, pacePercent),
    }));
    return sort(trails, ({ outbound }) =>
        isTraversalAllowed(outbound) ? outbound.timeMin : Infinity,
    );
}
