import { useAppSelector } from '../../store/hooks';
import { selectRouteNotices } from '../../store/planning/routeSelectors';
import { describeNotice } from './describeNotice';
import type { NoticeContent } from './noticeContent';
import { useTextContext } from './textContext';

export function useRouteNotices(): NoticeContent[] {
    const context = useTextContext();
    return useAppSelector(selectRouteNotices).map((notice) => describeNotice(notice, context));
}
