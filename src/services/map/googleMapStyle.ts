import type { MapStyleElement } from 'react-native-maps';

import { RELIEF_BACKGROUND_COLOR } from '../../domain/relief/coverage';

const HIDDEN = [{ visibility: 'off' }];

/** A quiet map in the colours of the relief tiles, without the provider's own places. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: '#6B665A' }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: RELIEF_BACKGROUND_COLOR }] },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'landscape', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'water', elementType: 'labels', stylers: HIDDEN },
    {
        featureType: 'landscape',
        elementType: 'geometry',
        stylers: [{ color: RELIEF_BACKGROUND_COLOR }],
    },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#DDE3C3' }] },
    { featureType: 'road.highway', elementType: 'geometry.fill', stylers: [{ color: '#F6D48C' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#AFD3DA' }] },
];
