import type { ReactElement } from 'react';

import { isTraversalAllowed, type Traversal } from '../../domain/network/traversal';
import { useAppSelector } from '../../store/hooks';
import { formatTimesNote } from '../../store/itinerary/itineraryText';
import { selectPacePercent } from '../../store/settings/settingsSlice';
import { Footnote } from '../Footnote';

/** States what the times of `traversals` assume. A forbidden direction shows no time. */
export function TimesNote({ traversals }: { traversals: readonly Traversal[] }): ReactElement {
    const pacePercent = useAppSelector(selectPacePercent);
    const hasEstimates = traversals
        .filter(isTraversalAllowed)
        .some((traversal) => traversal.isTimeEstimated);
    return (
        <Footnote icon="information-outline" text={formatTimesNote(hasEstimates, pacePercent)} />
    );
}
