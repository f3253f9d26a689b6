import { sort } from 'd3-array';

import { selectNowMs } from '../../store/environment/environmentSlice';
import { useAppSelector } from '../../store/hooks';
import { selectRouteNotices } from '../../store/planning/routeSelectors';
import { useTextContext } from '../textContext';
import { describeNotice } from './describeNotice';
import type { NoticeContent, NoticeContext } from './noticeContent';

const TONES_BY_SEVERITY: NoticeContent['tone'][] = ['danger', 'warning', 'neutral'];

export function useNoticeContext(): NoticeContext {
    return { ...useTextContext(), nowMs: useAppSelector(selectNowMs) };
}

/** Returns the notices of the planned route, the most severe first. */
export function useRouteNotices(): NoticeContent[] {
    const context = useNoticeContext();
    const notices = useAppSelector(selectRouteNotices);
    return sort(
        notices.map((notice) => describeNotice(notice, context)),
        ({ tone }) => TONES_BY_SEVERITY.indexOf(tone),
    );
}
