import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelButton } from '../../../../components/Dialog/CancelButton';
import { Dialog } from '../../../../components/Dialog/Dialog';
import { LocationNotice } from '../../../../components/Location/LocationNotice';
import { formatDisplacement } from '../../../../components/Location/locationText';
import { useActiveLocation } from '../../../../components/Location/useActiveLocation';
import { Notice } from '../../../../components/Notice';
import { useTextContext } from '../../../../components/textContext';
import { formatDistance } from '../../../../domain/format/quantities';
import { OFF_ROUTE_DISTANCE_M } from '../../../../domain/hike/hikeProgress';
import type { LocationFix } from '../../../../domain/location/locationFix';
import { findNearestTrail } from '../../../../domain/location/nearestTrail';
import { useAppSelector } from '../../../../store/hooks';
import { selectCurrentFix } from '../../../../store/location/locationSelectors';
import { RouteOptionGroup, type RouteQuery } from './RouteOptionGroup';

const MAX_TRAIL_DISTANCE_M = 1000;

interface FromPositionDialogProps {
    queries: readonly RouteQuery[];
    onDismiss(): void;
}

/** Returns the first current fix since the caller was mounted. */
function useFirstCurrentFix(): LocationFix | null {
    const [firstFix, setFirstFix] = useState<LocationFix | null>(null);
    const fix = useAppSelector((state) => firstFix ?? selectCurrentFix(state));
    if (fix !== firstFix) {
        setFirstFix(fix);
    }
    return fix;
}

function RouteOptions({
    fix,
    queries,
    onDismiss,
}: FromPositionDialogProps & { fix: LocationFix }): ReactElement {
    const context = useTextContext();
    const { t, network, language } = context;
    const trail = useMemo(
        () => findNearestTrail(network, fix, MAX_TRAIL_DISTANCE_M),
        [network, fix],
    );
    if (!trail) {
        const distance = formatDistance(MAX_TRAIL_DISTANCE_M, language);
        return (
            <Notice
                icon="map-marker-alert-outline"
                tone="warning"
                title={t('hike.fromHere.noTrail.title')}
                message={t('hike.fromHere.noTrail.message', { distance })}
            />
        );
    }
    const displacement = formatDisplacement(trail.displacement, context);
    return (
        <>
            {trail.displacement.distanceM > OFF_ROUTE_DISTANCE_M && (
                <Notice
                    icon="map-marker-alert-outline"
                    tone="warning"
                    title={t('hike.fromHere.offTrail.title')}
                    message={t('hike.fromHere.offTrail.message', { displacement })}
                />
            )}
            {queries.map((query) => (
                <RouteOptionGroup
                    key={query.title}
                    query={query}
                    position={trail}
                    onStarted={onDismiss}
                />
            ))}
        </>
    );
}

/** Lists the routes that answer `queries`. A tap on one starts a hike on it. */
export function FromPositionDialog({ queries, onDismiss }: FromPositionDialogProps): ReactElement {
    const { t } = useTranslation();
    const fix = useFirstCurrentFix();
    useActiveLocation();
    return (
        <Dialog
            title={t('hike.fromHere.title')}
            actions={<CancelButton onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            {fix ? (
                <RouteOptions fix={fix} queries={queries} onDismiss={onDismiss} />
            ) : (
                <LocationNotice />
            )}
        </Dialog>
    );
}
