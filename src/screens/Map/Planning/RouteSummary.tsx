import type { ReactElement } from 'react';

import { useFailureNotice } from '../../../components/RouteNotices/useFailureNotice';
import { useRouteNotices } from '../../../components/RouteNotices/useRouteNotices';
import { BottomBar } from '../../../components/Screen/BottomBar';
import { useAppSelector } from '../../../store/hooks';
import { selectIsPlanning } from '../../../store/planning/planningSlice';
import { selectPlannedRoute } from '../../../store/planning/routeSelectors';
import { ActiveOptions } from './ActiveOptions';
import { EmptySummary } from './EmptySummary';
import { FailureSummary } from './FailureSummary';
import { NoticeChips } from './NoticeChips';
import { SummaryActions } from './SummaryActions';
import { SummaryFigures } from './SummaryFigures';

export function RouteSummary(): ReactElement | null {
    return useAppSelector(selectIsPlanning) ? (
        <BottomBar>
            <ActiveOptions />
            <SummaryContent />
        </BottomBar>
    ) : null;
}

function SummaryContent(): ReactElement {
    const route = useAppSelector(selectPlannedRoute);
    const notices = useRouteNotices();
    const failureNotice = useFailureNotice();
    if (failureNotice) {
        return <FailureSummary notice={failureNotice} />;
    }
    if (!route) {
        return <EmptySummary />;
    }
    return (
        <>
            <SummaryFigures route={route} noticeTitles={notices.map((notice) => notice.title)} />
            {notices.length > 0 && <NoticeChips notices={notices} />}
            <SummaryActions />
        </>
    );
}
