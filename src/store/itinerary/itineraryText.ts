import { BREAK_ALLOWANCE_PERCENT, computeArrivalMs } from '../../domain/calendar/daySchedule';
import { formatClockTime } from '../../domain/format/dates';
import type { RoutePoint } from '../../domain/itinerary/routePoints';
import { DEFAULT_PACE_PERCENT } from '../../domain/plan/pace';
import { i18n } from '../../i18n/i18n';
import type { Itinerary } from './selectItinerary';

/** Returns Tatra time, or null when the itinerary has no start time. */
export function formatArrivalTime(
    { schedule, tripDate }: Itinerary,
    { timeMin }: RoutePoint,
): string | null {
    return schedule && formatClockTime(computeArrivalMs(schedule.startMs, timeMin), tripDate);
}

export function formatScheduleNote(): string {
    return i18n.t('routeDetail.listing.scheduleNote', { percent: BREAK_ALLOWANCE_PERCENT });
}

/** States what the walking times assume. */
export function formatTimesNote(hasEstimates: boolean, pacePercent: number): string {
    const sentences: string[] = [i18n.t('routeDetail.listing.timesNote')];
    if (pacePercent !== DEFAULT_PACE_PERCENT) {
        sentences.push(i18n.t('routeDetail.listing.paceNote', { percent: pacePercent }));
    }
    if (hasEstimates) {
        sentences.push(i18n.t('routeDetail.listing.estimateNote'));
    }
    return sentences.join(' ');
}
