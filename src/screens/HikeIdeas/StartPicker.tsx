import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Button } from '../../components/Controls/Button';
import { Pill } from '../../components/Controls/Pill';
import { CancelButton } from '../../components/Dialog/CancelButton';
import { Dialog } from '../../components/Dialog/Dialog';
import { LocationNotice } from '../../components/Location/LocationNotice';
import { useActiveLocation } from '../../components/Location/useActiveLocation';
import { PointSearch } from '../../components/Point/PointSearch';
import { usePointName } from '../../components/Point/usePointName';
import { isStartPoint, POPULAR_START_POINT_IDS } from '../../domain/ideas/startPoints';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNearestStartPointId } from '../../store/ideas/ideaSelectors';
import { criteriaChanged } from '../../store/ideas/ideasSlice';
import { selectLocationStatus } from '../../store/location/locationSelectors';
import { selectNetwork } from '../../store/selectNetwork';
import { useStyles } from '../../theme/theme';
import { createStyles } from './styles';

/** Selects the nearest start once there is a current fix, and until then says why there is none. */
function NearestStartLookup(): ReactElement {
    const dispatch = useAppDispatch();
    const startPointId = useAppSelector(selectNearestStartPointId);
    const status = useAppSelector(selectLocationStatus);
    useActiveLocation();
    useEffect(() => {
        if (startPointId) {
            dispatch(criteriaChanged({ startPointId }));
        }
    }, [dispatch, startPointId]);
    // The message for `outsideTatras` is about the map.
    return <LocationNotice isBrief={status === 'outsideTatras'} />;
}

function StartSearchDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    return (
        <Dialog
            isForm
            title={t('ideas.start.title')}
            actions={<CancelButton onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            <PointSearch
                autoFocus
                label={t('ideas.start.field')}
                noMatchesMessage={t('ideas.start.noMatches')}
                isCandidate={(point) => isStartPoint(network, point)}
                onSelect={(startPointId) => dispatch(criteriaChanged({ startPointId }))}
            />
        </Dialog>
    );
}

/** Shown until a start is selected. */
export function StartPicker(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const getName = usePointName();
    const [method, setMethod] = useState<'search' | 'nearest' | null>(null);

    return (
        <Card title={t('ideas.start.title')}>
            <AppText variant="bodySmall" color="textMuted">
                {t('ideas.start.hint')}
            </AppText>
            <View style={styles.buttons}>
                <Button
                    icon="magnify"
                    label={t('common.action.search')}
                    style={styles.button}
                    onPress={() => setMethod('search')}
                />
                <Button
                    icon="near-me"
                    label={t('ideas.start.nearest')}
                    variant="tonal"
                    style={styles.button}
                    onPress={() => setMethod('nearest')}
                />
            </View>
            {method === 'nearest' && <NearestStartLookup />}
            <View style={styles.cardText}>
                <AppText variant="labelStrong">{t('ideas.start.popular')}</AppText>
                <View style={styles.pills}>
                    {POPULAR_START_POINT_IDS.map((startPointId) => (
                        <Pill
                            key={startPointId}
                            label={getName(startPointId)}
                            onPress={() => dispatch(criteriaChanged({ startPointId }))}
                        />
                    ))}
                </View>
            </View>
            {method === 'search' && <StartSearchDialog onDismiss={() => setMethod(null)} />}
        </Card>
    );
}
