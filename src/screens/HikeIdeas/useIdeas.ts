import { useEffect, useMemo, useState } from 'react';

import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { useAppSelector } from '../../store/hooks';
import { findIdeas, type IdeaQuery } from '../../store/ideas/findIdeas';
import { selectIdeaQuery } from '../../store/ideas/ideaSelectors';
import { selectNetwork } from '../../store/selectNetwork';

/**
 * Routes one frame after the query changes, so that the screen and a pressed control paint first.
 * While `isPending`, `ideas` are those of the previous query.
 */
export function useIdeas(): { ideas: HikeIdea[]; isPending: boolean } {
    const network = useAppSelector(selectNetwork);
    const query = useAppSelector(selectIdeaQuery);
    const [appliedQuery, setAppliedQuery] = useState<IdeaQuery | null>(null);

    // Not useDeferredValue: FlashList throws when a render with shorter `data` is interrupted.
    useEffect(() => {
        const frameId = requestAnimationFrame(() => setAppliedQuery(query));
        return () => cancelAnimationFrame(frameId);
    }, [query]);

    const ideas = useMemo(
        () => (appliedQuery ? findIdeas(network, appliedQuery) : []),
        [network, appliedQuery],
    );
    return { ideas, isPending: appliedQuery !== query };
}
