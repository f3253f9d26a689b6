import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/Controls/Button';
import { LocationNotice } from '../../components/Location/LocationNotice';
import { formatAccuracy, formatFixAge } from '../../components/Location/locationText';
import { type Stat, StatRow } from '../../components/StatRow';
import { useTextContext } from '../../components/textContext';
import { formatCoordinates, type PositionReport } from '../../domain/emergency/positionReport';
import { formatElevation } from '../../domain/format/quantities';
import type { LocationFix } from '../../domain/location/locationFix';
import { useServices } from '../../providers/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFixAgeMin } from '../../store/location/locationSelectors';
import { snackbarShown } from '../../store/snackbar/snackbarSlice';
import { formatLandmark, formatPositionMessage } from './positionText';
import { styles } from './styles';

function PositionActions({ message }: { message: string }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { system } = useServices();

    function showResult(result: 'copied' | 'failed'): void {
        dispatch(snackbarShown({ message: t(`emergency.position.${result}`) }));
    }

    function copyPosition(): void {
        system.copyText(message).then(
            () => showResult('copied'),
            () => showResult('failed'),
        );
    }

    function sharePosition(): void {
        system.shareText(message).catch(() => showResult('failed'));
    }

    return (
        <View style={styles.buttons}>
            <Button
                icon="content-copy"
                label={t('emergency.position.copy')}
                variant="tonal"
                style={styles.button}
                onPress={copyPosition}
            />
            <Button
                icon="share-variant"
                label={t('emergency.position.share')}
                variant="tonal"
                style={styles.button}
                onPress={sharePosition}
            />
        </View>
    );
}

interface PositionCardProps {
    fix: LocationFix;
    report: PositionReport;
}

export function PositionCard({ fix, report }: PositionCardProps): ReactElement {
    const context = useTextContext();
    const { t } = context;
    const ageMin = useAppSelector(selectFixAgeMin);
    const landmark = formatLandmark(report, context);
    const stats: Stat[] = [
        {
            caption: t('common.figure.elevation'),
            value: report.elevationM === null ? '–' : formatElevation(report.elevationM),
        },
        {
            caption: t('emergency.position.accuracy'),
            value: `±${formatAccuracy(fix.accuracyM, context)}`,
        },
        { caption: t('emergency.position.age'), value: formatFixAge(ageMin, t) },
    ];
    return (
        <Card>
            <View>
                <AppText variant="label" color="textMuted" role="heading">
                    {t('emergency.position.title')}
                </AppText>
                <AppText variant="display" selectable style={styles.coordinates}>
                    {formatCoordinates(fix).join('\n')}
                </AppText>
            </View>
            {landmark !== undefined && <AppText variant="bodyMedium">{landmark}</AppText>}
            <StatRow stats={stats} />
            <LocationNotice isBrief />
            <PositionActions message={formatPositionMessage(fix, report, context)} />
        </Card>
    );
}
