import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocationStatus } from '../../domain/location/locationStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLocationStatus } from '../../store/location/locationSelectors';
import { selectIsFollowing } from '../../store/location/locationSlice';
import { requestLocation } from '../../store/location/requestLocation';
import { SquareButton } from '../Controls/IconButton';
import type { IconName } from '../Icon';

const STATUS_ICONS: Record<LocationStatus, IconName> = {
    undetermined: 'crosshairs',
    denied: 'crosshairs-off',
    servicesOff: 'crosshairs-off',
    approximate: 'crosshairs-question',
    waiting: 'crosshairs',
    stale: 'crosshairs-question',
    outsideTatras: 'crosshairs',
    inaccurate: 'crosshairs-question',
    current: 'crosshairs-gps',
};

/** Mint while the camera follows a current fix. */
export function LocationButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectLocationStatus);
    const isHighlighted = useAppSelector(selectIsFollowing) && status === 'current';
    return (
        <SquareButton
            icon={STATUS_ICONS[status]}
            label={t('location.button')}
            aria-selected={isHighlighted}
            color={isHighlighted ? 'onHighlight' : 'onPrimary'}
            background={isHighlighted ? 'highlight' : 'primary'}
            style={style}
            onPress={() => void dispatch(requestLocation())}
        />
    );
}
