import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TimesNote } from '../../../components/Section/TimesNote';
import { listLeavingTrails } from '../../../domain/routing/leavingTrails';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { featureSelected } from '../../../store/map/mapSlice';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectPacePercent } from '../../../store/settings/settingsSlice';
import { useStyles } from '../../../theme/theme';
import { ReportButton } from './ReportButton';
import { createStyles } from './styles';
import { TrailRow } from './TrailRow';

export function TrailList({ pointId }: { pointId: string }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const pacePercent = useAppSelector(selectPacePercent);
    const trails = listLeavingTrails(network, pointId, pacePercent);

    function openSection(sectionId: string): void {
        dispatch(featureSelected({ type: 'section', sectionId, fromPointId: pointId }));
    }

    return (
        <View style={styles.trailList}>
            <View style={styles.trailListHeader}>
                <AppText variant="label" color="textMuted" role="heading">
                    {t('places.trails')}
                </AppText>
                <ReportButton pointId={pointId} />
            </View>
            {trails.map((trail) => (
                <TrailRow
                    key={trail.outbound.section.id}
                    trail={trail}
                    onPress={() => openSection(trail.outbound.section.id)}
                />
            ))}
            <TimesNote
                traversals={trails.flatMap(({ outbound, inbound }) => [outbound, inbound])}
            />
        </View>
    );
}
