import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LocationNotice } from '../../components/Location/LocationNotice';
import { usePointName } from '../../components/Point/usePointName';
import { useIsCompact } from '../../components/useIsCompact';
import { getTatraDate } from '../../domain/calendar/tatraTime';
import { formatClockTime, formatMonthDay } from '../../domain/format/dates';
import { selectHikeGuidance } from '../../store/hike/hikeSelectors';
import { selectHikeProgress } from '../../store/hike/hikeSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLocationStatus } from '../../store/location/locationSelectors';
import { selectLanguage } from '../../store/settings/language';

/** A hike that was resumed after a restart still knows its last matched section. */
export function NoPositionCard(): ReactElement {
    const { t } = useTranslation();
    const getName = usePointName();
    const isCompact = useIsCompact();
    const isPermissionUndetermined = useAppSelector(selectLocationStatus) === 'undetermined';
    const language = useAppSelector(selectLanguage);
    const step = useAppSelector(selectHikeGuidance)?.currentStep;
    const { matchedAtMs } = useAppSelector(selectHikeProgress);
    return (
        <Card>
            <LocationNotice isBrief={isCompact && !isPermissionUndetermined} />
            {step && matchedAtMs !== null && (
                <AppText variant="bodyStrong">
                    {t('emergency.position.lastOnRoute', {
                        date: formatMonthDay(getTatraDate(matchedAtMs), language),
                        time: formatClockTime(matchedAtMs),
                        from: getName(step.fromPointId),
                        to: getName(step.toPointId),
                    })}
                </AppText>
            )}
            <AppText>{t('emergency.position.noFix')}</AppText>
        </Card>
    );
}
