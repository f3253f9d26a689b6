import { createTraversal, type Traversal } from '../network/traversal';
import type { Section } from '../network/types';
import { applyPace } from './applyPace';

export function createPacedTraversal(
    section: Section,
    isForward: boolean,
    pacePercent: number,
): Traversal {
    const traversal = createTraversal(section, isForward);
    return { ...traversal, timeMin: applyPace(traversal.timeMin, pacePercent) };
}
