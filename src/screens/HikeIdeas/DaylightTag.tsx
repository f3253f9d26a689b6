import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag';
import type { HikeIdea } from '../../domain/ideas/hikeIdea';
import { getDaylightStatus } from '../../domain/calendar/daylightStatus';
import { selectNowMs } from '../../store/environment/environmentSlice';
import { useAppSelector } from '../../store/hooks';

export function DaylightTag({ idea: { route, options } }: { idea: HikeIdea }): ReactElement {
    const { t } = useTranslation();
    const nowMs = useAppSelector(selectNowMs);
    const status = getDaylightStatus(route.totals.timeMin, options.tripDate, nowMs);
    if (status.kind === 'startBy') {
        const label = t('ideas.card.startBy', { time: status.latestStartTime });
        return <Tag icon="weather-sunset-down" label={label} />;
    }
    const label = t(
        status.kind === 'tooLate'
            ? 'common.tooLateForToday'
            : 'planning.daylight.exceedsDaylight.title',
    );
    return <Tag icon="weather-night" tone="danger" label={label} />;
}
