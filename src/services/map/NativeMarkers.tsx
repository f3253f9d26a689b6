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
import { BADGE_Z_INDEX, getSymbolSize, LABEL_Z_INDEX, SYMBOLS } from '../../domain/map/symbols';
import { BadgeView, LabelView, SymbolView } from './markerViews';
import { convertToLatLng } from './region';
import { SYMBOL_IMAGES } from './symbolImages';
import { ViewMarker } from './ViewMarker';

/** Google's default is the bottom edge. Apple Maps centres an image and ignores `anchor`. */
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
    const { name, position, rotationDeg } = item;
    const { zIndex } = SYMBOLS[name];
    // Apple Maps ignores `rotation`, but shows a rotated child view without rasterising it.
    if (Platform.OS === 'ios' && rotationDeg !== undefined) {
        return (
            <ViewMarker position={position} size={getSymbolSize(name)} zIndex={zIndex}>
                <SymbolView symbol={item} />
            </ViewMarker>
        );
    }
    return (
        <Marker
            coordinate={convertToLatLng(position)}
            image={SYMBOL_IMAGES[name]}
            rotation={rotationDeg}
            anchor={CENTER_ANCHOR}
            zIndex={zIndex}
            tracksViewChanges={false}
        />
    );
}

function LabelMarker({ item }: ItemProps<MapLabel>): ReactElement {
    return (
        <ViewMarker
            position={item.position}
            offset={item.offset}
            size={item}
            zIndex={LABEL_Z_INDEX}
        >
            <LabelView label={item} />
        </ViewMarker>
    );
}

function BadgeMarker({ item }: ItemProps<MapBadge>): ReactElement {
    return (
        <ViewMarker position={item.position} size={item} zIndex={BADGE_Z_INDEX}>
            <BadgeView badge={item} />
        </ViewMarker>
    );
}

const StaticSymbolMarker = memo(SymbolMarker, haveEqualIds);
const StaticLabelMarker = memo(LabelMarker, haveEqualIds);
const StaticBadgeMarker = memo(BadgeMarker, haveEqualIds);

export const NativeMarkers = memo(function NativeMarkers({
    symbols,
    labels,
    badges,
}: MapMarkers): ReactElement {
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
    const { center, radiusM, fillColor, strokeColor } = accuracyCircle;
    return (
        <>
            {/* Like a line, a circle returns to its first props when Android re-attaches the map. */}
            <Circle
                key={[center.lat, center.lon, radiusM, fillColor].join()}
                center={convertToLatLng(center)}
                radius={radiusM}
                fillColor={fillColor}
                strokeColor={strokeColor}
                strokeWidth={1}
            />
            <SymbolMarker key={symbol.id} item={symbol} />
        </>
    );
}
