import { BREAK_ALLOWANCE_PERCENT } from '../../domain/calendar/daySchedule';
import { formatElevation } from '../../domain/format/quantities';
import { EASIER_ROUTE_DIFFICULTY, type RouteNotice } from '../../domain/plan/routeNotices';
import {
    MIN_WARNING_DIFFICULTY,
    WINTER_WARNING_ELEVATION_M,
} from '../../domain/routing/routeWarnings';
import { formatSectionList, type TextContext } from '../textContext';
import { describeClosure } from './describeClosure';
import { describeDaylight } from './describeDaylight';
import { describeDetour } from './describeDetour';
import type { NoticeContent, NoticeContext } from './noticeContent';

function describeDifficulty(
    { steps, difficulty, isAvoidable }: Extract<RouteNotice, { kind: 'difficult' }>,
    context: TextContext,
): NoticeContent {
    const { t } = context;
    const rockType = steps.some((step) => step.section.hasChains) ? 'chains' : 'scrambling';
    const hazard = difficulty > MIN_WARNING_DIFFICULTY ? 'exposure' : rockType;
    const action = {
        label: t('planning.notice.difficult.action'),
        options: { maxDifficulty: EASIER_ROUTE_DIFFICULTY },
    };
    return {
        icon: hazard === 'chains' ? 'link-variant' : 'alert',
        tone: hazard === 'exposure' ? 'danger' : 'warning',
        title: t(`planning.notice.difficult.${hazard}.title`),
        shortTitle: t(`planning.notice.difficult.${hazard}.short`),
        message: t(`planning.notice.difficult.${rockType}.message`, {
            sections: formatSectionList(steps, context),
        }),
        action: isAvoidable ? action : undefined,
    };
}

export function describeNotice(notice: RouteNotice, context: NoticeContext): NoticeContent {
    const { t } = context;
    switch (notice.kind) {
        case 'closed': {
            const sections = notice.steps.map((step) => step.section);
            return {
                icon: 'cancel',
                tone: 'danger',
                title: t('planning.notice.closed.title'),
                ...describeClosure(sections, notice.firstOpenDate, context),
            };
        }
        case 'difficult':
            return describeDifficulty(notice, context);
        case 'winter':
            return {
                icon: 'snowflake',
                tone: 'warning',
                title: t('planning.notice.winter.title'),
                shortTitle: t('planning.notice.winter.short'),
                message: t('planning.notice.winter.message', {
                    elevation: formatElevation(WINTER_WARNING_ELEVATION_M),
                }),
            };
        case 'daylight':
            return describeDaylight(notice.schedule, context);
        case 'tooLate':
            return {
                icon: 'weather-sunset-down',
                tone: 'warning',
                title: t('common.tooLateForToday'),
                shortTitle: t('planning.daylight.tooLate.short'),
                message: t('planning.daylight.tooLate.message', {
                    percent: BREAK_ALLOWANCE_PERCENT,
                }),
                action: {
                    label: t('planning.daylight.tooLate.action'),
                    options: { tripDate: notice.tomorrow },
                },
            };
        case 'detour':
            return describeDetour(notice, context);
    }
}
