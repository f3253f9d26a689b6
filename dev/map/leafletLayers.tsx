import {
    circle,
    divIcon,
    layerGroup,
    marker,
    polyline,
    type Layer,
    type Map as LeafletMap,
} from 'leaflet';
import {
    createContext,
    use,
    useEffect,
    useMemo,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';

import type { LatLon } from '../../src/domain/geo/geometry';
import type { PixelPoint } from '../../src/domain/geo/webMercator';
import type { MapCircle, MapLineLayer, MapSymbol } from '../../src/domain/map/mapContent';
import { SYMBOLS } from '../../src/domain/map/symbols';
import type { ReliefTileStore } from '../../src/services/reliefTiles/reliefTileStore';
import { DRAWING_SIZE, DRAWINGS } from '../../tools/symbols/drawings';
import { ReliefGridLayer } from './ReliefGridLayer';

export const LeafletMapContext = createContext<LeafletMap | null>(null);

/** Leaflet's own overlay pane has this z-index; markers start at 600. */
const OVERLAY_PANE_Z_INDEX = 400;
/** Leaflet adds a marker's y position to its z-index. */
const MARKER_Z_INDEX_STEP = 100_000;

function useLayer(layer: Layer): void {
    const map = use(LeafletMapContext);
    useEffect(() => {
        map?.addLayer(layer);
        return () => void layer.remove();
    }, [map, layer]);
}

export function LeafletRelief({ reliefTiles }: { reliefTiles: ReliefTileStore }): null {
    useLayer(useMemo(() => new ReliefGridLayer(reliefTiles), [reliefTiles]));
    return null;
}

export function LeafletLines({
    layer,
    layerIndex,
}: {
    layer: MapLineLayer;
    layerIndex: number;
}): null {
    const map = use(LeafletMapContext);
    const pane = `lines-${layerIndex}`;
    useEffect(() => {
        if (map && !map.getPane(pane)) {
            map.createPane(pane).style.setProperty(
                'z-index',
                `${OVERLAY_PANE_Z_INDEX + layerIndex + 1}`,
            );
        }
    }, [map, pane, layerIndex]);
    const lines = useMemo(
        () =>
            layerGroup(
                layer.lines.map(({ vertices, color, width, dashPattern }) =>
                    polyline(
                        vertices.map(([lat, lng]) => ({ lat, lng })),
                        {
                            pane,
                            color,
                            weight: width,
                            dashArray: dashPattern?.join(' '),
                            lineCap: dashPattern ? 'butt' : 'round',
                            smoothFactor: 0,
                            interactive: false,
                        },
                    ),
                ),
            ),
        [layer, pane],
    );
    useLayer(lines);
    return null;
}

export function LeafletCircle({ center, radiusM, fillColor, strokeColor }: MapCircle): null {
    const layer = useMemo(
        () =>
            circle([center.lat, center.lon], {
                radius: radiusM,
                color: strokeColor,
                weight: 1,
                fillColor,
                fillOpacity: 1,
                interactive: false,
            }),
        [center, radiusM, fillColor, strokeColor],
    );
    useLayer(layer);
    return null;
}

interface LeafletMarkerProps {
    position: LatLon;
    /** From `position` to the centre of the children. */
    offset?: PixelPoint;
    zIndex: number;
    children: ReactNode;
}

/** Like a rasterised marker on a phone, the content is invisible to a search of the page's text. */
function createMarkerElement(): { element: HTMLElement; shadowRoot: ShadowRoot } {
    const element = document.createElement('div');
    return { element, shadowRoot: element.attachShadow({ mode: 'closed' }) };
}

export function LeafletMarker({
    position,
    offset,
    zIndex,
    children,
}: LeafletMarkerProps): ReactElement {
    const { lat, lon } = position;
    const [{ element, shadowRoot }] = useState(createMarkerElement);
    const layer = useMemo(
        () =>
            marker([lat, lon], {
                icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
                zIndexOffset: zIndex * MARKER_Z_INDEX_STEP,
                interactive: false,
                keyboard: false,
            }),
        [lat, lon, element, zIndex],
    );
    useLayer(layer);
    const style = {
        position: 'absolute',
        display: 'flex',
        left: offset?.x,
        top: offset?.y,
        translate: '-50% -50%',
    } as const;
    return createPortal(
        <div aria-hidden style={style}>
            {children}
        </div>,
        shadowRoot,
    );
}

/** Metro gives a browser only the 1x image, so this renders the drawing that the image is made from. */
export function LeafletSymbol({ symbol }: { symbol: MapSymbol }): ReactElement {
    const { size, zIndex } = SYMBOLS[symbol.name];
    const viewBox = [-DRAWING_SIZE / 2, -DRAWING_SIZE / 2, DRAWING_SIZE, DRAWING_SIZE].join(' ');
    return (
        <LeafletMarker position={symbol.position} zIndex={zIndex}>
            <svg
                viewBox={viewBox}
                width={size}
                height={size}
                strokeLinecap="round"
                strokeLinejoin="round"
                style={{ rotate: `${symbol.rotationDeg ?? 0}deg` }}
            >
                {DRAWINGS[symbol.name].map(({ path, fill = 'none', stroke }, index) => (
                    <path
                        key={index}
                        d={path}
                        fill={fill}
                        stroke={stroke?.color}
                        strokeWidth={stroke?.width}
                    />
                ))}
            </svg>
        </LeafletMarker>
    );
}
