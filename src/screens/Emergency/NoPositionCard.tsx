import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LocationNotice } from '../../components/Location/LocationNotice';
import { usePointName } from '../../components/usePointName';
import { formatClockTime } from '../../domain/format/dates';
import { selectHikeGuidance } from '../../store/hike/hikeSelectors';
import { selectHikeProgress } from '../../store/hike/hikeSlice';
import { useAppSelector } from '../../store/hooks';

/** A hike that was resumed after a restart still knows its last matched section. */
export function NoPositionCard(): ReactElement {
    const { t } = useTranslation();
    const getPointName = usePointName();
    const step = useAppSelector(selectHikeGuidance)?.currentStep;
    const { matchedAtMs } = useAppSelector(selectHikeProgress);
    return (
        <Card>
            <LocationNotice />
            {step && matchedAtMs !== null && (
                <AppText variant="bodyStrong">
                    {t('emergency.position.lastOnRoute', {
                        time: formatClockTime(matchedAtMs),
                        from: getPointName(step.fromPointId),
                        to: getPointName(step.toPointId),
                    })}
                </AppText>
            )}
            <AppText>{t('emergency.position.noFix')}</AppText>
        </Card>
    );
}
