import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog/ConfirmDialog';
import { describeClosure } from '../../components/RouteNotices/describeClosure';
import { useTextContext } from '../../components/textContext';
import { formatMonthDay } from '../../domain/format/dates';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';

interface ClosedHikeDialogProps {
    idea: HikeIdea;
    onConfirm(): void;
    onDismiss(): void;
}

/** Names the closed sections, and offers to plan the hike for its first open date. */
export function ClosedHikeDialog({ idea, ...handlers }: ClosedHikeDialogProps): ReactElement {
    const context = useTextContext();
    const { t, language } = context;
    const openDate = idea.options.tripDate;
    return (
        <ConfirmDialog
            title={t('ideas.closedTitle')}
            message={describeClosure(idea.closedSections, openDate, context).message}
            confirmLabel={t('planning.notice.planForDate', {
                date: formatMonthDay(openDate, language),
            })}
            {...handlers}
        />
    );
}
