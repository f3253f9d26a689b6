import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { Polyline } from 'react-native-maps';

import { createViewport } from '../../../test/fixtures/map';
import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { getHostViews, renderNativeMap } from '../../../test/support/nativeMap';
import { createLocationMarker } from '../../domain/map/locationMarker';
import { computeMarkers } from '../../domain/map/markers';
import { createRouteLayer } from '../../domain/map/routeLayers';
import { createTrailLayer } from '../../domain/map/trailLayers';
import { CLOSE_BAND } from '../../domain/map/zoomBands';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const IS_ANDROID = Platform.OS === 'android';
const summit = createPoint('a', { type: 'peak', importanceScore: 99 });
const network = createNetwork(
    [createSection('a', 'b', { seasonalClosure: WINTER_CLOSURE })],
    [summit],
);
const winterTrails = createTrailLayer(network, '2027-01-08', CLOSE_BAND);
const summerTrails = createTrailLayer(network, '2027-07-15', CLOSE_BAND);
const route = createRouteLayer(computeTestRoute(network, ['a', 'b']).steps, CLOSE_BAND);
const markers = computeMarkers(network, {
    viewport: createViewport(summit, 10),
    language: 'en',
    background: 'relief',
});
const fix = { lat: 49.2, lon: 20, accuracyM: 30, isStale: false };
const location = createLocationMarker(fix);

function countStillMounted(lines: ReturnType<typeof getHostViews>) {
    return getHostViews('Polyline').filter((line) => lines.includes(line)).length;
}

afterEach(() => jest.restoreAllMocks());

describe('lines', () => {
    it('have butt caps when dashed, with lengths in pixels on Android', async () => {
        const scale = IS_ANDROID ? PixelRatio.get() : 1;

        await renderNativeMap({ lineLayers: [winterTrails] });

        expect(getHostViews('Polyline')[0].props).toMatchObject({
            lineCap: 'butt',
            lineDashPattern: CLOSE_BAND.dashPattern.map((length) => length * scale),
            tappable: false,
        });
    });

    it('have a rising zIndex from the trails to the route', async () => {
        await renderNativeMap({ lineLayers: [summerTrails, route] });

        expect(getHostViews('Polyline').map((line) => line.props.zIndex)).toEqual([1, 1001, 1002]);
    });

    it('are mounted again, the route too, when the date moves from January to July', async () => {
        const { updateProps } = await renderNativeMap({ lineLayers: [winterTrails, route] });
        const winterLines = getHostViews('Polyline');

        await updateProps({ lineLayers: [summerTrails, route] });

        expect(countStillMounted(winterLines)).toBe(0);
        expect(getHostViews('Polyline')[0].props.lineDashPattern).toBeUndefined();
    });

    it('are mounted again after the relief tiles', async () => {
        const { updateProps } = await renderNativeMap({
            lineLayers: [summerTrails],
            background: 'standard',
        });
        const earlierLines = getHostViews('Polyline');

        await updateProps({ background: 'relief' });

        expect(countStillMounted(earlierLines)).toBe(0);
        expect(getHostViews('MapView')[0].children.indexOf(getHostViews('UrlTile')[0])).toBe(0);
    });

    it('of the trails are not rendered again for a route, markers or a location', async () => {
        const { updateProps } = await renderNativeMap({ lineLayers: [summerTrails] });
        const trailLines = getHostViews('Polyline');
        const renderPolyline = jest.spyOn(Polyline.prototype, 'render');

        await updateProps({ lineLayers: [summerTrails, route], markers, location });

        expect(renderPolyline).toHaveBeenCalledTimes(route.lines.length);
        expect(countStillMounted(trailLines)).toBe(summerTrails.lines.length);
    });
});

describe('markers', () => {
    it('draw a symbol as a centred image', async () => {
        await renderNativeMap({ markers });
        const [symbol] = getHostViews('Marker');

        expect(symbol.props).toMatchObject({
            image: expect.anything(),
            anchor: { x: 0.5, y: 0.5 },
        });
        expect(symbol.children).toHaveLength(0);
    });

    it('offset a label by its anchor on Android, and from a view without size on iOS', async () => {
        // The point lies half a symbol and a gap to the left of the label.
        const expectedLeft = 7.5;
        const [{ width, height }] = markers.labels;

        await renderNativeMap({ markers });
        const marker = getHostViews('Marker')[1];
        const viewStyles = marker
            .queryAll((view) => view.type === 'View')
            .map((view) => StyleSheet.flatten(view.props.style));

        expect(marker.props.anchor).toEqual({ x: -expectedLeft / width, y: 0.5 });
        expect(viewStyles).toMatchObject(
            IS_ANDROID
                ? []
                : [
                      { width: 0, height: 0 },
                      { left: expectedLeft, top: -height / 2 },
                  ],
        );
    });

    it('never track view changes', async () => {
        await renderNativeMap({ markers });

        expect(getHostViews('Marker').map(({ props }) => props.tracksViewChanges)).toEqual([
            false,
            false,
        ]);
    });

    it('rotate an arrow natively on Android, and through a child view on iOS', async () => {
        const arrow = { id: 'arrow', name: 'oneWay', position: summit, rotationDeg: 45 } as const;

        await renderNativeMap({ markers: { ...markers, symbols: [arrow] } });
        const [marker] = getHostViews('Marker');
        const childTransforms = marker
            .queryAll((view) => view.type === 'Image')
            .map((image) => image.props.style.transform);

        expect(marker.props.rotation).toBe(IS_ANDROID ? 45 : undefined);
        expect(childTransforms).toEqual(IS_ANDROID ? [] : [[{ rotate: '45deg' }]]);
    });

    it('surround the location dot with its accuracy circle', async () => {
        await renderNativeMap({ location });

        expect(getHostViews('Circle')[0].props).toMatchObject({
            center: getHostViews('Marker')[0].props.coordinate,
            radius: 30,
        });
    });

    it('mount a new accuracy circle for a new accuracy', async () => {
        const { updateProps } = await renderNativeMap({ location });
        const [firstCircle] = getHostViews('Circle');

        await updateProps({ location: createLocationMarker({ ...fix, accuracyM: 5 }) });

        expect(getHostViews('Circle').includes(firstCircle)).toBe(false);
    });
});
