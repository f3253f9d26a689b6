import { pairs, sort } from 'd3-array';

import { findFirstOpenDate, isSectionClosed } from '../network/closure';
import { getPoint } from '../network/lookup';
import type { Section, TrailNetwork } from '../network/types';
import { findPath } from '../routing/findPath';
import { CLASSIC_HIKES, CLASSIC_IDS } from './classicHikes';
import { createHikeIdea, type HikeIdea, IDEA_GOAL } from './hikeIdea';
import { getIdeaStatus, RANKS_BY_STATUS } from './ideaStatus';

function listSectionsIgnoringClosures(network: TrailNetwork, pointIds: string[]): Section[] {
    const path = pairs(pointIds).flatMap(
        ([fromId, toId]) => findPath(network, fromId, toId, { goal: IDEA_GOAL }) ?? [],
    );
    return [...new Set(path.map((traversal) => traversal.section))];
}

/** Routes the classic hikes and sorts them by status. Omits one that is never fully open. */
export function listClassicIdeas(
    network: TrailNetwork,
    tripDate: string,
    pacePercent: number,
): HikeIdea[] {
    const ideas = CLASSIC_IDS.flatMap((classicId) => {
        const { destinationId, pointIds } = CLASSIC_HIKES[classicId];
        const sections = listSectionsIgnoringClosures(network, pointIds);
        const openDate = findFirstOpenDate(sections, tripDate);
        if (openDate === undefined) {
            return [];
        }
        const options = { tripDate: openDate, pacePercent };
        const idea = createHikeIdea(network, getPoint(network, destinationId), pointIds, options);
        const closedSections = sections.filter((section) => isSectionClosed(section, tripDate));
        return { ...idea, classicId, closedSections };
    });
    return sort(ideas, (idea) => RANKS_BY_STATUS[getIdeaStatus(idea)]);
}
