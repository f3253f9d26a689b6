import { lruMemoize } from '@reduxjs/toolkit';

import { type ClassicFilter, matchesFilter } from '../../domain/ideas/classicFilter';
import { CLASSIC_HIKES } from '../../domain/ideas/classicHikes';
import { listClassicIdeas } from '../../domain/ideas/classicIdeas';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { suggestHikes } from '../../domain/ideas/suggestHikes';
import type { TrailNetwork } from '../../domain/network/types';
import type { IdeaCategory, SuggestionCriteria } from './ideasSlice';

export interface IdeaQuery {
    category: IdeaCategory;
    filter: ClassicFilter;
    criteria: SuggestionCriteria;
    tripDate: string;
    pacePercent: number;
}

/** A change of category or filter does not route the classic hikes again. */
const getClassicIdeas = lruMemoize(listClassicIdeas);

function isInCategory({ classicId }: HikeIdea, category: IdeaCategory): boolean {
    return category === 'classics' || (classicId && CLASSIC_HIKES[classicId].category) === category;
}

/** Not a selector: the screen runs it a frame later, after it has painted the press. */
export function findIdeas(
    network: TrailNetwork,
    { category, filter, criteria, tripDate, pacePercent }: IdeaQuery,
): HikeIdea[] {
    if (category !== 'suggestions') {
        return getClassicIdeas(network, tripDate, pacePercent).filter(
            (idea) => isInCategory(idea, category) && matchesFilter(network, idea, filter),
        );
    }
    const { startPointId, budgetHours, maxDifficulty } = criteria;
    const limits = { maxTimeMin: 60 * budgetHours, maxDifficulty, tripDate, pacePercent };
    return startPointId ? suggestHikes(network, { startPointId, ...limits }) : [];
}
