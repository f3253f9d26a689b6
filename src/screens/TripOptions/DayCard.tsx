import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { describeDaylight } from '../../components/RouteNotices/describeDaylight';
import { describeNotice } from '../../components/RouteNotices/describeNotice';
import { PlanNotice } from '../../components/RouteNotices/PlanNotice';
import { useNoticeContext } from '../../components/RouteNotices/useRouteNotices';
import { useAppSelector } from '../../store/hooks';
import { selectPlannedSchedule, selectRouteNotices } from '../../store/planning/routeSelectors';
import { DaylightBar } from './DaylightBar';
import { StartTimeField } from './StartTimeField';
import { TripDateField } from './TripDateField';

export function DayCard(): ReactElement {
    const context = useNoticeContext();
    const schedule = useAppSelector(selectPlannedSchedule);
    const notices = useAppSelector(selectRouteNotices);
    const dateWarnings = notices.filter(({ kind }) => kind === 'closed' || kind === 'tooLate');
    const daylightWarning = notices.find((notice) => notice.kind === 'daylight');
    const assessedSchedule = schedule ?? daylightWarning?.schedule;
    return (
        <Card title={context.t('tripOptions.day.title')}>
            <TripDateField />
            {dateWarnings.map((notice) => (
                <PlanNotice key={notice.kind} content={describeNotice(notice, context)} />
            ))}
            <StartTimeField />
            <DaylightBar schedule={schedule} />
            {assessedSchedule && (
                <PlanNotice content={describeDaylight(assessedSchedule, context)} />
            )}
        </Card>
    );
}
