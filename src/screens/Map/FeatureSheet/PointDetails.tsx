import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { describePoint } from '../../../components/Point/describePoint';
import { useIsCompact } from '../../../components/useIsCompact';
import { formatElevation } from '../../../domain/format/quantities';
import { getPoint } from '../../../domain/network/lookup';
import { getPointName } from '../../../domain/network/pointName';
import { getPointSide } from '../../../domain/network/pointSide';
import { isTrailPoint } from '../../../domain/network/traversal';
import { useAppSelector } from '../../../store/hooks';
import { selectNetwork } from '../../../store/selectNetwork';
import { selectLanguage } from '../../../store/settings/language';
import { OffTrailInfo } from './OffTrailInfo';
import { RouteActions } from './RouteActions';
import { SheetHeader } from './SheetHeader';
import { TrailList } from './TrailList';

export function PointDetails({ pointId }: { pointId: string }): ReactElement {
    const { t } = useTranslation();
    const isCompact = useIsCompact();
    const network = useAppSelector(selectNetwork);
    const language = useAppSelector(selectLanguage);
    const point = getPoint(network, pointId);
    const description = useMemo(
        () => describePoint(network, point, language),
        [network, point, language],
    );

    const type = t(`common.pointType.${point.type}`);
    const side = t(`common.side.${getPointSide(point)}`);
    const isOnTrail = isTrailPoint(network, pointId);
    const actions = isOnTrail && <RouteActions pointId={pointId} />;

    // In a compact layout the description would push the actions out of the resting sheet.
    return (
        <>
            <SheetHeader
                overline={`${type} · ${side}`}
                title={getPointName(point, language)}
                titleVariant={isCompact ? 'heading' : 'title'}
                figure={formatElevation(point.elevationM)}
            />
            {isCompact && actions}
            <AppText variant={isCompact ? 'bodySmall' : 'body'}>{description}</AppText>
            {!isCompact && actions}
            {isOnTrail ? <TrailList pointId={pointId} /> : <OffTrailInfo point={point} />}
        </>
    );
}
