import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import { PointRow } from '../../../components/Point/PointRow';
import { formatShortDistance } from '../../../domain/format/quantities';
import { findNearestTrailPoint } from '../../../domain/network/nearestPoint';
import type { Point } from '../../../domain/network/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { featureSelected } from '../../../store/map/mapSlice';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectLanguage } from '../../../store/settings/language';
import { ReportButton } from './ReportButton';

export function OffTrailInfo({ point }: { point: Point }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const nearest = useMemo(() => findNearestTrailPoint(network, point), [network, point]);
    return (
        <>
            <Notice
                icon="sign-direction-remove"
                tone="warning"
                title={t('places.offTrail.title')}
                message={t('places.offTrail.message')}
            />
            {nearest && (
                <View>
                    <AppText variant="label" color="textMuted" role="heading">
                        {t('places.offTrail.nearest')}
                    </AppText>
                    <PointRow
                        point={nearest.point}
                        onPress={() =>
                            dispatch(featureSelected({ type: 'point', pointId: nearest.point.id }))
                        }
                    />
                    <Footnote
                        icon="information-outline"
                        text={t('places.offTrail.distance', {
                            distance: formatShortDistance(nearest.distanceM, language),
                        })}
                    />
                </View>
            )}
            <ReportButton pointId={point.id} />
        </>
    );
}
