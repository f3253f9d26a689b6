import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Circle, Marker } from 'react-native-maps';

import type {
    LocationMarker,
    MapBadge,
    MapLabel,
    MapMarkers,
    MapSymbol,
} from '../../domain/map/mapContent';
import { BADGE_Z_INDEX, LABEL_Z_INDEX, SYMBOLS } from '../../domain/map/symbols';
import { BadgeView, LabelView, SymbolView } from './markerViews';
import { convertToLatLng } from './region';
import { SYMBOL_IMAGES } from './symbolImages';

/** Google's default is the bottom edge. Apple Maps centres a marker and ignores `anchor`. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ItemProps<Item> {
    item: Item;
}

function haveEqualIds(
    previous: ItemProps<{ id: string }>,
    next: ItemProps<{ id: string }>,
): boolean {
    return previous.item.id === next.item.id;
}

function SymbolMarker({ item }: ItemProps<MapSymbol>): ReactElement {
    // Apple Maps ignores `rotation`, but shows a rotated child view without rasterising it.
    const hasChildView = Platform.OS === 'ios' && item.rotationDeg !== undefined;
    return (
        <Marker
            coordinate={convertToLatLng(item.position)}
            image={hasChildView ? undefined : SYMBOL_IMAGES[item.name]}
            rotation={item.rotationDeg}
            anchor={CENTER_ANCHOR}
            zIndex={SYMBOLS[item.name].zIndex}
            tracksViewChanges={false}
        >
            {hasChildView && <SymbolView symbol={item} />}
        </Marker>
    );
}

function LabelMarker({ item }: ItemProps<MapLabel>): ReactElement {
    const { position, offset, width, height } = item;
    return (
        <Marker
            coordinate={convertToLatLng(position)}
            anchor={{ x: 0.5 - offset.x / width, y: 0.5 - offset.y / height }}
            centerOffset={offset}
            zIndex={LABEL_Z_INDEX}
            tracksViewChanges={false}
        >
            <LabelView label={item} />
        </Marker>
    );
}

function BadgeMarker({ item }: ItemProps<MapBadge>): ReactElement {
    return (
        <Marker
            coordinate={convertToLatLng(item.position)}
            anchor={CENTER_ANCHOR}
            zIndex={BADGE_Z_INDEX}
            tracksViewChanges={false}
        >
            <BadgeView badge={item} />
        </Marker>
    );
}

const StaticSymbolMarker = memo(SymbolMarker, haveEqualIds);
const StaticLabelMarker = memo(LabelMarker, haveEqualIds);
const StaticBadgeMarker = memo(BadgeMarker, haveEqualIds);

export const NativeMarkers = memo(function NativeMarkers({ symbols, labels, badges }: MapMarkers) {
    return (
        <>
            {symbols.map((symbol) => (
                <StaticSymbolMarker key={symbol.id} item={symbol} />
            ))}
            {labels.map((label) => (
                <StaticLabelMarker key={label.id} item={label} />
            ))}
            {badges.map((badge) => (
                <StaticBadgeMarker key={badge.id} item={badge} />
            ))}
        </>
    );
});

export function NativeLocation({ symbol, accuracyCircle }: LocationMarker): ReactElement {
    return (
        <>
            <Circle
                center={convertToLatLng(accuracyCircle.center)}
                radius={accuracyCircle.radiusM}
                fillColor={accuracyCircle.fillColor}
                strokeColor={accuracyCircle.strokeColor}
                strokeWidth={1}
            />
            <SymbolMarker key={symbol.id} item={symbol} />
        </>
    );
}
