import type { ReactElement } from 'react';

import { PlanNotice } from '../../components/RouteNotices/PlanNotice';
import { useFailureNotice } from '../../components/RouteNotices/useFailureNotice';
import type { RouteConstraint } from '../../domain/routing/types';
import { useAppSelector } from '../../store/hooks';
import { selectRouteFailure } from '../../store/planning/routeSelectors';

/** Explains a failed route in the card of its first cause, and renders nothing elsewhere. */
export function FailureNotice({
    cause,
}: {
    cause: RouteConstraint | 'noTrail';
}): ReactElement | null {
    const notice = useFailureNotice();
    const firstCause = useAppSelector(selectRouteFailure)?.blockingConstraints.at(0) ?? 'noTrail';
    return notice && cause === firstCause ? <PlanNotice content={notice} /> : null;
}
