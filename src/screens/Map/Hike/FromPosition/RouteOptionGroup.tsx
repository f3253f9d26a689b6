import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Footnote } from '../../../../components/Footnote';
import { Tag } from '../../../../components/Tag';
import { formatDuration } from '../../../../domain/format/quantities';
import { findRouteChoices } from '../../../../domain/hike/routeChoices';
import type {
    Destination,
    PositionRoute,
    TrailPosition,
} from '../../../../domain/hike/routeFromPosition';
import type { Hike } from '../../../../storage/hikeEntry';
import { selectToday } from '../../../../store/environment/environmentSlice';
import { startHikeOnPath } from '../../../../store/hike/hikeLifecycle';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { selectNetwork } from '../../../../store/selectNetwork';
import { selectPacePercent } from '../../../../store/settings/settingsSlice';
import { useStyles } from '../../../../theme/theme';
import { RouteOption } from './RouteOption';
import { createStyles } from './styles';

export interface RouteQuery {
    title: string;
    destination: Destination;
    options: Hike['options'];
    /** Shown under the routes. */
    note?: string;
}

interface RouteOptionGroupProps {
    query: RouteQuery;
    position: TrailPosition;
    onStarted(): void;
}

/** Routes once, on mount, so that an option never changes under the user's finger. */
export function RouteOptionGroup({
    query,
    position,
    onStarted,
}: RouteOptionGroupProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const dispatch = useAppDispatch();
    const network = useAppSelector(selectNetwork);
    const pacePercent = useAppSelector(selectPacePercent);
    const tripDate = useAppSelector(selectToday);
    const { title, destination, options, note } = query;
    const [choices] = useState(() =>
        findRouteChoices(network, position, destination, { ...options, tripDate, pacePercent }),
    );

    function renderOption({ path, route }: PositionRoute, isEasier: boolean): ReactElement {
        function startRoute(): void {
            onStarted();
            dispatch(startHikeOnPath({ path, options, savedRouteId: null }));
        }
        return <RouteOption route={route} isEasier={isEasier} onPress={startRoute} />;
    }

    return (
        <View style={styles.group}>
            <AppText variant="label" color="textMuted" role="heading">
                {title}
            </AppText>
            {choices.status === 'found' ? (
                <>
                    {choices.areConstraintsIgnored && (
                        <Tag
                            icon="alert-outline"
                            tone="warning"
                            label={t('hike.fromHere.constraintsIgnored')}
                        />
                    )}
                    {choices.detour && (
                        <Tag
                            icon="arrow-u-right-top"
                            label={t(`hike.fromHere.detour.${choices.detour.cause}`, {
                                duration: formatDuration(choices.detour.addedTimeMin),
                            })}
                        />
                    )}
                    {renderOption(choices.best, false)}
                    {choices.easier && renderOption(choices.easier, true)}
                    {note !== undefined && <Footnote icon="information-outline" text={note} />}
                </>
            ) : (
                <AppText variant="bodyMedium">{t(`hike.fromHere.${choices.status}`)}</AppText>
            )}
        </View>
    );
}
