import { useDeferredValue, useMemo } from 'react';

import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { useAppSelector } from '../../store/hooks';
import { findIdeas, type IdeaQuery } from '../../store/ideas/findIdeas';
import { selectIdeaQuery } from '../../store/ideas/ideaSelectors';
import { selectNetwork } from '../../store/selectNetwork';

/**
 * Routes in a deferred render, so that the screen and a pressed control paint first.
 * While `isPending`, `ideas` are those of the previous query.
 */
export function useIdeas(): { ideas: HikeIdea[]; isPending: boolean } {
    const network = useAppSelector(selectNetwork);
    const query = useAppSelector(selectIdeaQuery);
    const deferredQuery = useDeferredValue<IdeaQuery | null>(query, null);
    const ideas = useMemo(
        () => (deferredQuery ? findIdeas(network, deferredQuery) : []),
        [network, deferredQuery],
    );
    return { ideas, isPending: deferredQuery !== query };
}
