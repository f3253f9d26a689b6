import {
    map as createMap,
    type LatLng,
    type LeafletEventHandlerFnMap,
    type Map as LeafletMap,
} from 'leaflet';
import {
    useCallback,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
    type ReactElement,
} from 'react';

import type { LatLon } from '../../src/domain/geo/geometry';
import type { MapBackground } from '../../src/domain/map/background';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../src/domain/map/camera';
import { BADGE_Z_INDEX, LABEL_Z_INDEX } from '../../src/domain/map/symbols';
import { RELIEF_BACKGROUND_COLOR } from '../../src/domain/relief/coverage';
import type { MapViewProps } from '../../src/services/map/mapView';
import { BadgeView, LabelView } from '../../src/services/map/markerViews';
import { SET_CAMERA_EVENT } from './cameraEvent';
import {
    LeafletCircle,
    LeafletLines,
    LeafletMapContext,
    LeafletMarker,
    LeafletRelief,
    LeafletSymbol,
} from './leafletLayers';

/** The preview calls no tile host, so the provider's backgrounds are plain colours. */
const GROUND_COLORS: Record<MapBackground, string> = {
    relief: RELIEF_BACKGROUND_COLOR,
    standard: '#EDEBDD',
    satellite: '#2C3A2E',
};

/** The rules that Leaflet's layout needs. Metro serves no imported CSS under `--no-dev`. */
const LEAFLET_CSS = `
    .leaflet-container { overflow: hidden; touch-action: none; user-select: none; outline: none; cursor: grab; }
    .leaflet-pane, .leaflet-pane > *, .leaflet-tile-container, .leaflet-tile { position: absolute; left: 0; top: 0; pointer-events: none; }
    .leaflet-zoom-animated { transform-origin: 0 0; }
    .leaflet-overlay-pane { z-index: 400; }
    .leaflet-marker-pane { z-index: 600; }
    .leaflet-tile-pane { z-index: 200; }
    .leaflet-tile { overflow: hidden; padding: 0 1px 1px 0; }
`;

function convertToLatLon({ lat, lng }: LatLng): LatLon {
    return { lat, lon: lng };
}

function setCamera(map: LeafletMap, { center, zoom }: Camera): void {
    map.setView([center.lat, center.lon], zoom, { animate: false });
}

/** Leaflet's own `trackResize` would take the empty size of a map that another screen covers. */
function observeSize(map: LeafletMap): ResizeObserver {
    const observer = new ResizeObserver(([{ contentRect }]) => {
        if (contentRect.width > 0) {
            map.invalidateSize({ animate: false });
        }
    });
    observer.observe(map.getContainer());
    return observer;
}

/** A long press is a right click with a mouse. */
function useMapEvents(map: LeafletMap | null, props: MapViewProps): void {
    const onCameraChange = useEffectEvent(props.onCameraChange);
    const onPan = useEffectEvent(props.onPan);
    const onPress = useEffectEvent(props.onPress);
    const onLongPress = useEffectEvent(props.onLongPress);

    useEffect(() => {
        if (!map) {
            return undefined;
        }
        const element = map.getContainer();
        const handlers = {
            moveend: () =>
                onCameraChange({ center: convertToLatLon(map.getCenter()), zoom: map.getZoom() }),
            dragstart: () => onPan(),
            click: ({ latlng }) => onPress(convertToLatLon(latlng)),
            contextmenu: ({ latlng }) => onLongPress(convertToLatLon(latlng)),
        } satisfies LeafletEventHandlerFnMap;
        const controller = new AbortController();
        const options = { signal: controller.signal, passive: true };
        const handleSetCamera = (event: Event): void => {
            onPan();
            setCamera(map, (event as CustomEvent<Camera>).detail);
        };
        map.on(handlers);
        element.addEventListener('wheel', () => onPan(), options);
        element.addEventListener(SET_CAMERA_EVENT, handleSetCamera, options);
        handlers.moveend();
        return () => {
            map.off(handlers);
            controller.abort();
        };
    }, [map]);
}

/** The browser's stand-in for `NativeMapView`. It draws the same symbols and label views. */
export function LeafletMapView({ ref, ...props }: MapViewProps): ReactElement {
    const { background, lineLayers, markers, location } = props;
    const [initialCamera] = useState(props.camera);
    const [map, setMap] = useState<LeafletMap | null>(null);
    const mapRef = useRef<LeafletMap>(null);

    const attachMap = useCallback(
        (element: HTMLDivElement) => {
            const newMap = createMap(element, {
                minZoom: MIN_ZOOM,
                maxZoom: MAX_ZOOM,
                zoomSnap: 0,
                wheelPxPerZoomLevel: 30,
                zoomControl: false,
                attributionControl: false,
                doubleClickZoom: false,
                fadeAnimation: false,
                zoomAnimation: false,
                preferCanvas: true,
                trackResize: false,
            });
            setCamera(newMap, initialCamera);
            const sizeObserver = observeSize(newMap);
            mapRef.current = newMap;
            setMap(newMap);
            return () => {
                sizeObserver.disconnect();
                newMap.remove();
            };
        },
        [initialCamera],
    );

    useMapEvents(map, props);
    useImperativeHandle(ref, () => ({
        moveCamera: (camera) => mapRef.current && setCamera(mapRef.current, camera),
    }));

    const symbols = location ? [...markers.symbols, location.symbol] : markers.symbols;
    return (
        <LeafletMapContext value={map}>
            <style>{LEAFLET_CSS}</style>
            <div
                ref={attachMap}
                role="application"
                aria-label={props.accessibilityLabel}
                data-testid="map"
                data-camera={map ? JSON.stringify(props.camera) : undefined}
                style={{
                    position: 'absolute',
                    inset: 0,
                    zIndex: 0,
                    background: GROUND_COLORS[background],
                }}
            />
            {background === 'relief' && <LeafletRelief reliefTiles={props.reliefTiles} />}
            {lineLayers.map((layer, layerIndex) => (
                <LeafletLines key={layer.id} layer={layer} layerIndex={layerIndex} />
            ))}
            {location && <LeafletCircle {...location.accuracyCircle} />}
            {symbols.map((symbol) => (
                <LeafletSymbol key={symbol.id} symbol={symbol} />
            ))}
            {markers.labels.map((label) => (
                <LeafletMarker
                    key={label.id}
                    position={label.position}
                    offset={label.offset}
                    zIndex={LABEL_Z_INDEX}
                >
                    <LabelView label={label} />
                </LeafletMarker>
            ))}
            {markers.badges.map((badge) => (
                <LeafletMarker key={badge.id} position={badge.position} zIndex={BADGE_Z_INDEX}>
                    <BadgeView badge={badge} />
                </LeafletMarker>
            ))}
        </LeafletMapContext>
    );
}
