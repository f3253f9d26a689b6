import { groups } from 'd3-array';

import { formatClosurePeriod, formatMonthDay } from '../../domain/format/dates';
import type { Section } from '../../domain/network/types';
import { formatSectionList, type TextContext } from '../textContext';
import type { NoticeContent } from './noticeContent';

/** Names closed `sections` with their periods, and offers the first day on which all are open. */
export function describeClosure(
    sections: readonly Section[],
    firstOpenDate: string | undefined,
    context: TextContext,
): Pick<NoticeContent, 'message' | 'action'> {
    const { t, language } = context;
    const sectionsByPeriod = groups(sections, ({ seasonalClosure }) =>
        seasonalClosure ? formatClosurePeriod(seasonalClosure, language) : '',
    );
    const message = sectionsByPeriod
        .map(([period, periodSections]) =>
            t('planning.notice.closed.message', {
                sections: formatSectionList(periodSections, context),
                period,
            }),
        )
        .join('\n');
    if (!firstOpenDate) {
        return { message };
    }
    const label = t('planning.notice.planForDate', {
        date: formatMonthDay(firstOpenDate, language),
    });
    return { message, action: { label, options: { tripDate: firstOpenDate } } };
}
