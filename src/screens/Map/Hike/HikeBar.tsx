import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Controls/Button';
import { SquareButton } from '../../../components/Controls/IconButton';
import { useRouteStats } from '../../../components/Route/useRouteStats';
import { BottomBar } from '../../../components/Screen/BottomBar';
import type { HikeGuidance } from '../../../domain/hike/hikeGuidance';
import type { RouteTotals } from '../../../domain/routing/types';
import { endHike } from '../../../store/hike/hikeLifecycle';
import { selectHikeGuidance, selectHikeRoute } from '../../../store/hike/hikeSelectors';
import { selectFinishedAtMs } from '../../../store/hike/hikeSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { discardCancelled, selectPendingDiscard } from '../../../store/planning/planningSlice';
import { useStyles } from '../../../theme/theme';
import { ArrivalRow } from './ArrivalRow';
import { EndHikeDialog } from './EndHikeDialog';
import { HikeFigures } from './HikeFigures';
import { createStyles } from './styles';

function EndHikeButton(): ReactElement {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <SquareButton
                icon="stop"
                label={t('hike.stop.button')}
                color="onAction"
                background="danger"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && <EndHikeDialog onDismiss={() => setIsConfirming(false)} />}
        </>
    );
}

interface RemainingSummaryProps {
    totals: RouteTotals;
    toFinish: HikeGuidance['toFinish'];
}

function RemainingSummary({ totals, toFinish }: RemainingSummaryProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { time, distance, ascent } = useRouteStats({ ...totals, ...toFinish });
    const walkedPercent = Math.round(100 * (1 - toFinish.distanceM / totals.distanceM));
    return (
        <>
            <HikeFigures
                stats={[{ ...time, caption: t('hike.remaining.time') }, distance, ascent]}
            />
            <View style={styles.row}>
                <View style={styles.progress}>
                    <View style={styles.progressTrack}>
                        <View style={[styles.progressFill, { width: `${walkedPercent}%` }]} />
                    </View>
                    <ArrivalRow />
                </View>
                <EndHikeButton />
            </View>
        </>
    );
}

function FinishSummary({ totals }: { totals: RouteTotals }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { distance, ascent, descent } = useRouteStats(totals);
    return (
        <>
            <HikeFigures stats={[distance, ascent, descent]} />
            <Button
                label={t('hike.finish.done')}
                variant="highlight"
                onPress={() => dispatch(endHike())}
            />
        </>
    );
}

/** Opening another route during a hike asks to end the hike first. */
function PendingPlanDialog(): ReactElement | null {
    const dispatch = useAppDispatch();
    const pendingDiscard = useAppSelector(selectPendingDiscard);
    return pendingDiscard && <EndHikeDialog onDismiss={() => dispatch(discardCancelled())} />;
}

function BarContent(): ReactElement | null {
    const route = useAppSelector(selectHikeRoute);
    const guidance = useAppSelector(selectHikeGuidance);
    const isFinished = useAppSelector(selectFinishedAtMs) !== null;
    if (!route || !guidance) {
        return null;
    }
    return isFinished ? (
        <FinishSummary totals={route.totals} />
    ) : (
        <RemainingSummary totals={route.totals} toFinish={guidance.toFinish} />
    );
}

export function HikeBar(): ReactElement {
    return (
        <BottomBar>
            <BarContent />
            <PendingPlanDialog />
        </BottomBar>
    );
}
