import { formatDistance, formatDuration } from '../../domain/format/quantities';
import type { DetourNotice } from '../../domain/plan/routeNotices';
import type { DetourCause } from '../../domain/routing/routeDetours';
import type { IconName } from '../Icon';
import { formatSectionList, type TextContext } from '../textContext';
import { describeClosure } from './describeClosure';
import type { NoticeContent } from './noticeContent';

const DETOUR_ICONS: Record<DetourCause, IconName> = {
    oneWay: 'arrow-right-bold-box-outline',
    closure: 'calendar-remove-outline',
    maxDifficulty: 'stairs',
    avoidedSections: 'minus-circle-outline',
};

function getSign(value: number): string {
    return value < 0 ? '−' : '+';
}

function describeCause(
    { detour: { cause, sections }, firstOpenDate, otherAvoidedIds }: DetourNotice,
    context: TextContext,
): Pick<NoticeContent, 'message' | 'action'> {
    if (cause === 'closure') {
        return describeClosure(sections, firstOpenDate, context);
    }
    const { t } = context;
    const actionsByCause = {
        oneWay: undefined,
        maxDifficulty: {
            label: t('planning.detour.removeLimit'),
            options: { maxDifficulty: undefined },
        },
        avoidedSections: {
            label: t('planning.blocked.allowSections'),
            options: { avoidedSectionIds: otherAvoidedIds },
        },
    };
    const names = formatSectionList(sections, context);
    return {
        message: t(`planning.detour.reason.${cause}`, { sections: names }),
        action: actionsByCause[cause],
    };
}

export function describeDetour(notice: DetourNotice, context: TextContext): NoticeContent {
    const { t, language } = context;
    const { cause, addedTimeMin, addedDistanceM } = notice.detour;
    const time = getSign(addedTimeMin) + formatDuration(Math.abs(addedTimeMin));
    const distance = getSign(addedDistanceM) + formatDistance(Math.abs(addedDistanceM), language);
    const { message, action } = describeCause(notice, context);
    return {
        icon: DETOUR_ICONS[cause],
        tone: 'neutral',
        title: `${t(`planning.detour.title.${cause}`)} ${time}`,
        shortTitle: `${t(`planning.detour.short.${cause}`)} ${time}`,
        message: `${message}\n${t('planning.detour.cost', { time, distance })}`,
        action,
    };
}
