import { useMemo, useState } from 'react';

import { getSection } from '../../domain/network/lookup';
import type { Traversal } from '../../domain/network/traversal';
import { createPacedTraversal } from '../../domain/routing/pacedTraversal';
import { useAppSelector } from '../../store/hooks';
import { selectPacePercent } from '../../store/settings/settingsSlice';
import { formatRangeName, useTextContext } from '../textContext';

export interface SectionDirections {
    /** Both directions at the user's pace, the requested one first unless it is forbidden. */
    traversals: Traversal[];
    selectedTraversal: Traversal;
    /** `selectedTraversal` in an array whose identity is stable, as the profile requires. */
    steps: Traversal[];
    title: string;
    setSelectedIndex(index: number): void;
}

export function useSectionDirections(sectionId: string, isForward: boolean): SectionDirections {
    const context = useTextContext();
    const section = getSection(context.network, sectionId);
    const pacePercent = useAppSelector(selectPacePercent);
    const [selectedIndex, setSelectedIndex] = useState(0);

    const traversals = useMemo(() => {
        const isForwardFirst = isForward || Boolean(section.isOneWay);
        return [
            createPacedTraversal(section, isForwardFirst, pacePercent),
            createPacedTraversal(section, !isForwardFirst, pacePercent),
        ];
    }, [section, isForward, pacePercent]);
    const selectedTraversal = traversals[selectedIndex];
    const steps = useMemo(() => [selectedTraversal], [selectedTraversal]);

    return {
        traversals,
        selectedTraversal,
        steps,
        title: formatRangeName(selectedTraversal, context),
        setSelectedIndex,
    };
}
