import type { FeatureClass } from '../vector/featureIndex';
import { getZoomValue, type ZoomTable } from '../zoomTable';

export interface OverlayStyle {
    featureClass: FeatureClass;
    color: string;
    opacity?: ZoomTable | number;
    /** The stroke width. A style without it fills the feature's area. */
    widthPx?: ZoomTable | number;
    dashPx?: number[];
}

const ROAD_COLOR = '#FDFCF8';

interface RoadStyle {
    featureClass: FeatureClass;
    color: string;
    widthPx: ZoomTable;
    casing: { color: string; opacity: number };
}

/** From minor to major. Main roads are pale, so that they differ from yellow trails. */
const ROAD_STYLES: RoadStyle[] = [
    {
        featureClass: 'serviceRoad',
        color: ROAD_COLOR,
        widthPx: [0, 0, 0, 0, 0.7, 1.2, 1.9],
        casing: { color: '#ADA592', opacity: 0.5 },
    },
    {
        featureClass: 'street',
        color: ROAD_COLOR,
        widthPx: [0, 0, 0, 0.8, 1.3, 2, 3],
        casing: { color: '#ADA592', opacity: 0.7 },
    },
    {
        featureClass: 'tertiaryRoad',
        color: ROAD_COLOR,
        widthPx: [0, 0.6, 0.9, 1.4, 2, 3, 4.2],
        casing: { color: '#A39B88', opacity: 0.8 },
    },
    {
        featureClass: 'secondaryRoad',
        color: '#F8E0A6',
        widthPx: [0.6, 0.9, 1.2, 1.7, 2.4, 3.4, 4.8],
        casing: { color: '#BBA276', opacity: 0.8 },
    },
    {
        featureClass: 'primaryRoad',
        color: '#F6D48C',
        widthPx: [0.8, 1.1, 1.5, 2, 2.8, 4, 5.4],
        casing: { color: '#BBA276', opacity: 0.8 },
    },
];

const STYLES_BELOW_ROADS: OverlayStyle[] = [
    { featureClass: 'river', color: '#8DB9CB', widthPx: [0.5, 0.7, 0.9, 1.2, 1.7, 2.3, 3.2] },
    { featureClass: 'lake', color: '#AFD3DA' },
    {
        featureClass: 'lake',
        color: '#6C9FB6',
        opacity: 0.85,
        widthPx: [0.2, 0.3, 0.4, 0.6, 0.7, 0.9, 1],
    },
    {
        featureClass: 'track',
        color: '#8F8570',
        opacity: 0.5,
        widthPx: [0, 0, 0, 0, 0.5, 0.75, 0.9],
        dashPx: [4, 2],
    },
    { featureClass: 'building', color: '#A2968A', opacity: [0, 0, 0.4, 0.6, 0.75, 0.85, 0.85] },
];

const STYLES_ABOVE_ROADS: OverlayStyle[] = [
    {
        featureClass: 'railway',
        color: '#8E8B88',
        opacity: 0.9,
        widthPx: [0.4, 0.5, 0.7, 0.9, 1.1, 2.1, 2.5],
    },
    {
        featureClass: 'railway',
        color: ROAD_COLOR,
        widthPx: [0, 0, 0, 0, 0, 1, 1.3],
        dashPx: [5, 5],
    },
    {
        featureClass: 'lift',
        color: '#77747A',
        opacity: 0.7,
        widthPx: [0, 0, 0, 0.6, 0.7, 0.8, 0.9],
    },
    // Short dashes of a wide stroke form the cross ticks of a lift.
    {
        featureClass: 'lift',
        color: '#77747A',
        opacity: 0.7,
        widthPx: [0, 0, 0, 0, 3, 4, 4],
        dashPx: [1, 14],
    },
    // The border is a solid violet band: no trail is violet, and a dashed trail means a closure.
    {
        featureClass: 'stateBorder',
        color: '#9B6FB0',
        opacity: 0.22,
        widthPx: [2.5, 3, 4, 5.5, 7, 9, 11],
    },
    {
        featureClass: 'stateBorder',
        color: '#7A568F',
        opacity: 0.55,
        widthPx: [0.6, 0.6, 0.7, 0.8, 0.9, 1, 1.1],
    },
];

/** Returns the styles of `zoom` from bottom to top. All road casings lie under all road fills. */
export function listOverlayStyles(zoom: number): OverlayStyle[] {
    const roads = ROAD_STYLES.filter((road) => getZoomValue(road.widthPx, zoom) > 0);
    const casingWidthPx = zoom <= 12 ? 0.9 : 1.2;
    const casings = roads.map(({ featureClass, widthPx, casing }) => ({
        ...casing,
        featureClass,
        widthPx: getZoomValue(widthPx, zoom) + casingWidthPx,
    }));
    return [...STYLES_BELOW_ROADS, ...casings, ...roads, ...STYLES_ABOVE_ROADS];
}
