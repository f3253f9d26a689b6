import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { formatDisplacement } from '../../../components/Location/locationText';
import { useTextContext } from '../../../components/RouteNotices/textContext';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsCompact } from '../../../components/useIsCompact';
import type { CompassDirection, Displacement } from '../../../domain/geo/compass';
import { selectHikeProgress } from '../../../store/hike/hikeSlice';
import { useAppSelector } from '../../../store/hooks';
import { useStyles } from '../../../theme/theme';
import { createStyles } from './styles';

/** The arrows agree with the map, on which north is always up. */
const DIRECTION_ICONS: Record<CompassDirection, IconName> = {
    n: 'arrow-up-thick',
    ne: 'arrow-top-right-thick',
    e: 'arrow-right-thick',
    se: 'arrow-bottom-right-thick',
    s: 'arrow-down-thick',
    sw: 'arrow-bottom-left-thick',
    w: 'arrow-left-thick',
    nw: 'arrow-top-left-thick',
};

interface OffRouteAlertProps {
    displacement: Displacement;
    onReplan(): void;
}

export function OffRouteAlert({ displacement, onReplan }: OffRouteAlertProps): ReactElement {
    const context = useTextContext();
    const { t } = context;
    const styles = useStyles(createStyles);
    const isCompact = useIsCompact();
    // A route that was just planned from beside a trail has not been left, only not reached yet.
    const hasReachedRoute = useAppSelector(selectHikeProgress).matchedAtMs !== null;
    const title = t(hasReachedRoute ? 'hike.offRoute.title' : 'hike.offRoute.notReached');
    useAnnouncement(title);
    return (
        <>
            <View style={styles.row}>
                <View style={[styles.symbol, styles.offRouteSymbol]}>
                    <Icon
                        name={DIRECTION_ICONS[displacement.direction]}
                        size={32}
                        color="dangerText"
                    />
                </View>
                <View style={styles.fill}>
                    <AppText
                        variant={isCompact ? 'heading' : 'title'}
                        color="dangerText"
                        role="heading"
                    >
                        {title}
                    </AppText>
                    <AppText variant={isCompact ? 'label' : 'bodyMedium'}>
                        {t('hike.offRoute.message', {
                            displacement: formatDisplacement(displacement, context),
                        })}
                    </AppText>
                </View>
            </View>
            <Button
                icon="directions"
                label={t('hike.offRoute.replan')}
                variant={hasReachedRoute ? 'filled' : 'tonal'}
                onPress={onReplan}
            />
        </>
    );
}
