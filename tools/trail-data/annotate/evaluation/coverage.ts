import { sum } from 'd3-array';

import { createTraversal, isTraversalAllowed } from '../../../../src/domain/network/traversal';
import type { Section } from '../../../../src/domain/network/types';

/** Returns the published share of the directed length of sections that pass `minElevationM`. */
export function computePublishedFraction(sections: readonly Section[], minElevationM = 0): number {
    const traversals = sections
        .filter(({ geometry }) => geometry.some((vertex) => vertex[2] > minElevationM))
        .flatMap((section) => [createTraversal(section, true), createTraversal(section, false)])
        .filter(isTraversalAllowed);
    const publishedM = sum(traversals, ({ section, isTimeEstimated }) =>
        isTimeEstimated ? 0 : section.distanceM,
    );
    return publishedM / sum(traversals, ({ section }) => section.distanceM);
}
