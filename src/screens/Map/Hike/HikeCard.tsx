import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Button } from '../../../components/Controls/Button';
import { LocationNotice } from '../../../components/Location/LocationNotice';
import { useIsCompact } from '../../../components/useIsCompact';
import {
    selectDisplacementToRoute,
    selectIsWrongWay,
    selectOtherPassOrder,
} from '../../../store/hike/hikeSelectors';
import { selectFinishedAtMs } from '../../../store/hike/hikeSlice';
import { correctLeg } from '../../../store/hike/hikeTracking';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useStyles } from '../../../theme/theme';
import { FinishHeading } from './FinishHeading';
import { ReplanDialog } from './FromPosition/ReplanDialog';
import { NextPoint } from './NextPoint';
import { OffRouteAlert } from './OffRouteAlert';
import { RouteAlert } from './RouteAlert';
import { createStyles } from './styles';

/** Shown wherever the route passes more than once. */
function LegCorrectionButton(): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const otherPassOrder = useAppSelector(selectOtherPassOrder);
    return (
        otherPassOrder && (
            <Button
                icon="swap-vertical"
                label={t(`hike.leg.${otherPassOrder}`)}
                variant="tonal"
                style={styles.legButton}
                onPress={() => dispatch(correctLeg())}
            />
        )
    );
}

function CardContent({ onReplan }: { onReplan(): void }): ReactElement {
    const { t } = useTranslation();
    const isWrongWay = useAppSelector(selectIsWrongWay);
    const finishedAtMs = useAppSelector(selectFinishedAtMs);
    const displacement = useAppSelector(selectDisplacementToRoute);
    if (finishedAtMs !== null) {
        return <FinishHeading finishedAtMs={finishedAtMs} />;
    }
    if (displacement) {
        return <OffRouteAlert displacement={displacement} onReplan={onReplan} />;
    }
    if (isWrongWay) {
        return (
            <RouteAlert
                icon="arrow-u-down-left-bold"
                tone="warning"
                title={t('hike.wrongWay.title')}
                message={t('hike.wrongWay.message')}
                onReplan={onReplan}
            />
        );
    }
    return <NextPoint />;
}

export function HikeCard(): ReactElement {
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    const isFinished = useAppSelector(selectFinishedAtMs) !== null;
    const [isReplanning, setIsReplanning] = useState(false);
    return (
        <Animated.View entering={FadeInUp.duration(200)} style={styles.panels}>
            <View style={styles.card}>
                <View style={styles.cardContent}>
                    <CardContent onReplan={() => setIsReplanning(true)} />
                </View>
                {!isFinished && <LocationNotice isBrief={isCompact} style={styles.cardNotice} />}
            </View>
            <LegCorrectionButton />
            {isReplanning && <ReplanDialog onDismiss={() => setIsReplanning(false)} />}
        </Animated.View>
    );
}
