import { formatAccuracy, formatDisplacement } from '../../components/Location/locationText';
import type { TextContext } from '../../components/textContext';
import { getTatraDate } from '../../domain/calendar/tatraTime';
import { formatCoordinates, type PositionReport } from '../../domain/emergency/positionReport';
import { formatClockTime, formatMonthDay } from '../../domain/format/dates';
import { formatElevation } from '../../domain/format/quantities';
import type { LocationFix } from '../../domain/location/locationFix';
import { getPointName } from '../../domain/network/pointName';

const AT_POINT_DISTANCE_M = 25;

export function formatLandmark(
    { landmark }: PositionReport,
    context: TextContext,
): string | undefined {
    if (!landmark) {
        return undefined;
    }
    const { t, language } = context;
    const name = getPointName(landmark.point, language);
    return landmark.displacement.distanceM <= AT_POINT_DISTANCE_M
        ? t('emergency.position.at', { name })
        : t('emergency.position.near', {
              name,
              displacement: formatDisplacement(landmark.displacement, context),
          });
}

/** The text to copy or share. It has the time of the fix, since it may be delivered much later. */
export function formatPositionMessage(
    fix: LocationFix,
    report: PositionReport,
    context: TextContext,
): string {
    const { t, language } = context;
    const date = formatMonthDay(getTatraDate(fix.timestampMs), language);
    const lines = [
        t('emergency.position.text', {
            coordinates: formatCoordinates(fix).join(', '),
            accuracy: formatAccuracy(fix.accuracyM, context),
            time: `${date} ${formatClockTime(fix.timestampMs)}`,
        }),
        formatLandmark(report, context),
        report.elevationM !== null &&
            `${t('common.figure.elevation')}: ${formatElevation(report.elevationM)}`,
    ];
    return lines.filter(Boolean).join('\n');
}
