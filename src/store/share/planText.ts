import { getTatraDate } from '../../domain/calendar/tatraTime';
import {
    GENERAL_EMERGENCY_NUMBER,
    HZS_INTERNATIONAL_NUMBER,
    RESCUE_NUMBERS,
} from '../../domain/emergency/rescueNumbers';
import { formatClockTime, formatDate } from '../../domain/format/dates';
import { formatDistance, formatDuration, formatElevation } from '../../domain/format/quantities';
import type { Language } from '../../domain/language';
import { getPointName } from '../../domain/network/pointName';
import { i18n } from '../../i18n/i18n';
import { formatArrivalTime, formatScheduleNote, formatTimesNote } from '../itinerary/itineraryText';
import type { Itinerary } from '../itinerary/selectItinerary';

/** A finish on a later day gets its date, since the reader decides by it when to call for help. */
function formatFinishTime(endMs: number, tripDate: string, language: Language): string {
    const endDate = getTatraDate(endMs);
    const time = formatClockTime(endMs);
    return endDate === tripDate ? time : `${formatDate(endDate, language)}, ${time}`;
}

function listHeaderLines({ name, tripDate, schedule }: Itinerary, language: Language): string[] {
    const lines: string[] = [
        i18n.t('share.plan.title', { name }),
        i18n.t('share.plan.date', { date: formatDate(tripDate, language) }),
    ];
    if (schedule) {
        lines.push(
            i18n.t('share.plan.start', { time: formatClockTime(schedule.startMs) }),
            i18n.t('share.plan.finish', {
                time: formatFinishTime(schedule.endMs, tripDate, language),
            }),
            i18n.t('share.plan.sunset', { time: formatClockTime(schedule.sunsetMs) }),
        );
    }
    return lines;
}

function listTotalLines({ totals }: Itinerary, language: Language): string[] {
    return [
        [i18n.t('common.figure.time'), formatDuration(totals.timeMin, totals.isTimeEstimated)],
        [i18n.t('common.figure.distance'), formatDistance(totals.distanceM, language)],
        [i18n.t('common.figure.ascent'), formatElevation(totals.ascentM)],
        [i18n.t('common.figure.descent'), formatElevation(totals.descentM)],
        [i18n.t('common.figure.difficulty'), i18n.t(`common.difficulty.level${totals.difficulty}`)],
    ].map(([caption, value]) => `${caption}: ${value}`);
}

/** A point names the trail that leaves it wherever the marking changes. */
function listPointLines(itinerary: Itinerary, language: Language): string[] {
    const { points, steps, schedule } = itinerary;
    const lines = points.map((routePoint, index) => {
        const { point, timeMin } = routePoint;
        const time = formatArrivalTime(itinerary, routePoint) ?? formatDuration(timeMin);
        const line = `${time} ${getPointName(point, language)}, ${formatElevation(point.elevationM)}`;
        const markColor = steps.at(index)?.section.markColor;
        const isNewMarking = index === 0 || markColor !== steps[index - 1].section.markColor;
        return markColor && isNewMarking
            ? `${line} → ${i18n.t(`common.trailMark.${markColor}`)}`
            : line;
    });
    return [i18n.t(schedule ? 'share.plan.arrivalHeading' : 'share.plan.elapsedHeading'), ...lines];
}

function listNoteLines({ totals, pacePercent, schedule }: Itinerary): string[] {
    const timesNote = formatTimesNote(totals.isTimeEstimated, pacePercent);
    return schedule ? [formatScheduleNote(), timesNote] : [timesNote];
}

function listRescueLines(): string[] {
    const slovakNumbers = [...RESCUE_NUMBERS.SK, HZS_INTERNATIONAL_NUMBER];
    return [
        i18n.t('share.plan.rescueHeading'),
        i18n.t('share.plan.poland', { numbers: RESCUE_NUMBERS.PL.join(', ') }),
        i18n.t('share.plan.slovakia', { numbers: slovakNumbers.join(', ') }),
        i18n.t('share.plan.general', { numbers: GENERAL_EMERGENCY_NUMBER }),
    ];
}

/** Returns the plain-text plan that a hiker leaves with someone at home. */
export function formatPlanText(itinerary: Itinerary, language: Language): string {
    return [
        listHeaderLines(itinerary, language),
        listTotalLines(itinerary, language),
        listPointLines(itinerary, language),
        listNoteLines(itinerary),
        listRescueLines(),
    ]
        .map((lines) => lines.join('\n'))
        .join('\n\n');
}
