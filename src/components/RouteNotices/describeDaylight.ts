import { BREAK_ALLOWANCE_PERCENT, type DaySchedule } from '../../domain/calendar/daySchedule';
import { getTatraDate, MINUTE_MS } from '../../domain/calendar/tatraTime';
import { formatClockTime } from '../../domain/format/dates';
import { formatDuration } from '../../domain/format/quantities';
import { getPointName } from '../../domain/network/pointName';
import type { Point } from '../../domain/network/types';
import type { NoticeContent } from './noticeContent';
import type { TextContext } from './textContext';

function formatInterval(fromMs: number, toMs: number): string {
    return `${formatDuration((toMs - fromMs) / MINUTE_MS)}\u00a0h`;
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

export function describeDaylight(schedule: DaySchedule, context: TextContext): NoticeContent {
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
            const time = assessment.latestStartTime;
            return {
                icon: assessment.isAfterSunset ? 'weather-night' : 'weather-sunset-down',
                tone: assessment.isAfterSunset ? 'danger' : 'warning',
                title: t(`planning.daylight.endsLate.${titleKey}`),
                shortTitle: t(`planning.daylight.endsLate.${titleKey}Short`),
                message: `${finishText} ${t('planning.daylight.endsLate.message', { time })}`,
                action: {
                    label: t('planning.daylight.endsLate.action', { time }),
                    options: { startTime: time },
                },
            };
        }
        case 'exceedsDaylight':
            return describeExceededDaylight(schedule, assessment.huts, context);
    }
}
