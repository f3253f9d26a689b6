import { computeDaylight } from '../../domain/calendar/daylight';
import {
    BREAK_ALLOWANCE_PERCENT,
    type DaySchedule,
    findLatestStartTime,
} from '../../domain/calendar/daySchedule';
import { getTatraDate, getTatraEpochMs, MINUTE_MS } from '../../domain/calendar/tatraTime';
import { addDays } from '../../domain/calendar/tripDate';
import { formatClockTime } from '../../domain/format/dates';
import { formatDuration } from '../../domain/format/quantities';
import { getPointName } from '../../domain/network/pointName';
import type { Point } from '../../domain/network/types';
import type { TextContext } from '../textContext';
import type { NoticeContent, NoticeContext } from './noticeContent';

function formatInterval(fromMs: number, toMs: number): string {
    return formatDuration((toMs - fromMs) / MINUTE_MS);
}

function describeExceededDaylight(
    { startMs, endMs, sunriseMs, sunsetMs }: DaySchedule,
    huts: readonly Point[],
    { t, language }: TextContext,
): NoticeContent {
    const message = t('planning.daylight.exceedsDaylight.message', {
        percent: BREAK_ALLOWANCE_PERCENT,
        duration: formatInterval(startMs, endMs),
        daylight: formatInterval(sunriseMs, sunsetMs),
    });
    const hutNames = huts.map((hut) => getPointName(hut, language)).join(', ');
    const advice = hutNames
        ? t('planning.daylight.exceedsDaylight.huts', { huts: hutNames })
        : t('planning.daylight.exceedsDaylight.noHuts');
    return {
        icon: 'weather-night',
        tone: 'danger',
        title: t('planning.daylight.exceedsDaylight.title'),
        shortTitle: t('planning.daylight.exceedsDaylight.short'),
        message: `${message} ${advice}`,
    };
}

/** A `time` that has passed would clear the warning and change nothing, so tomorrow is offered. */
function describeEarlierStart(
    { startMs, endMs }: DaySchedule,
    time: string,
    { t, nowMs }: NoticeContext,
): Pick<NoticeContent, 'message' | 'action'> {
    const tripDate = getTatraDate(startMs);
    if (nowMs === undefined || nowMs <= getTatraEpochMs(tripDate, time)) {
        return {
            message: t('planning.daylight.endsLate.message', { time }),
            action: {
                label: t('planning.daylight.endsLate.action', { time }),
                options: { startTime: time },
            },
        };
    }
    const message = t('planning.daylight.endsLate.passedMessage', { time });
    const tomorrow = addDays(tripDate, 1);
    const startTime = findLatestStartTime(computeDaylight(tomorrow), endMs - startMs);
    if (!startTime) {
        return { message };
    }
    const label = t('planning.daylight.endsLate.tomorrowAction', { time: startTime });
    return { message, action: { label, options: { tripDate: tomorrow, startTime } } };
}

export function describeDaylight(schedule: DaySchedule, context: NoticeContext): NoticeContent {
    const { t } = context;
    const { assessment, startMs, endMs, sunriseMs, sunsetMs } = schedule;
    const finishText = t('planning.daylight.finish', {
        percent: BREAK_ALLOWANCE_PERCENT,
        end: formatClockTime(endMs, getTatraDate(startMs)),
        sunset: formatClockTime(sunsetMs),
    });

    switch (assessment.status) {
        case 'enoughDaylight':
            // The tone is neutral because daylight alone does not make a plan safe.
            return {
                icon: 'weather-sunny',
                tone: 'neutral',
                title: t('planning.daylight.enoughDaylight.title', {
                    duration: formatInterval(endMs, sunsetMs),
                }),
                message: `${finishText} ${t('planning.daylight.enoughDaylight.message')}`,
            };
        case 'startsBeforeSunrise':
            return {
                icon: 'weather-sunset-up',
                tone: 'warning',
                title: t('planning.daylight.startsBeforeSunrise.title'),
                shortTitle: t('planning.daylight.startsBeforeSunrise.short'),
                message: t('planning.daylight.startsBeforeSunrise.message', {
                    sunrise: formatClockTime(sunriseMs),
                }),
            };
        case 'endsLate': {
            const titleKey = assessment.isAfterSunset ? 'afterSunset' : 'nearSunset';
            const advice = describeEarlierStart(schedule, assessment.latestStartTime, context);
            return {
                icon: assessment.isAfterSunset ? 'weather-night' : 'weather-sunset-down',
                tone: assessment.isAfterSunset ? 'danger' : 'warning',
                title: t(`planning.daylight.endsLate.${titleKey}`),
                shortTitle: t(`planning.daylight.endsLate.${titleKey}Short`),
                message: `${finishText} ${advice.message}`,
                action: advice.action,
            };
        }
        case 'exceedsDaylight':
            return describeExceededDaylight(schedule, assessment.huts, context);
    }
}
