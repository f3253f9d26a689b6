import { createStraightSection, createViewport, PHONE_SIZE } from '../../../test/fixtures/map';
import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import type { LatLon } from '../geo/geometry';
import { MIN_ZOOM, projectToScreen, type Camera } from './camera';
import {
    createPositionBounds,
    getRouteChangeGoal,
    resolveCameraGoal,
    type CameraGoal,
} from './cameraGoal';

/** On the 844 pt screen, the free area spans y = 100 to 444. */
const INSETS = { top: 100, bottom: 400 };
const CENTER = { lat: 49.2, lon: 20 };
const TALL_BOUNDS = { south: 49.15, west: 20, north: 49.25, east: 20.01 };
const viewport = createViewport(CENTER, 14);

const resolveGoal = (goal: CameraGoal, insets = INSETS) =>
    resolveCameraGoal(goal, viewport, insets);
const getScreenY = (position: LatLon, camera: Camera) =>
    projectToScreen(position, { camera, size: PHONE_SIZE }).y;

describe('resolveCameraGoal', () => {
    it('centres a position between the panels', () => {
        expect(getScreenY(CENTER, resolveGoal({ type: 'center', position: CENTER }))).toBeCloseTo(
            272,
        );
    });

    it.each([
        [12, 14],
        [15, 15],
    ])('centres with minZoom %d at zoom %d', (minZoom, expectedZoom) => {
        expect(resolveGoal({ type: 'center', position: CENTER, minZoom }).zoom).toBe(expectedZoom);
    });

    it('fits bounds between the panels with a margin', () => {
        const camera = resolveGoal({ type: 'fit', bounds: TALL_BOUNDS });

        expect(getScreenY({ lat: 49.25, lon: 20 }, camera)).toBeCloseTo(136);
        expect(getScreenY({ lat: 49.15, lon: 20 }, camera)).toBeCloseTo(408);
    });

    it('fits wide bounds with room for a badge beside the map buttons', () => {
        const buttonColumnWidth = 62;
        const badgeHalfWidth = 17;
        const bounds = { south: 49.2, west: 20, north: 49.21, east: 20.1 };

        const camera = resolveGoal({ type: 'fit', bounds });

        const { x } = projectToScreen({ lat: 49.2, lon: 20.1 }, { camera, size: PHONE_SIZE });
        expect(x + badgeHalfWidth).toBeLessThan(PHONE_SIZE.width - buttonColumnWidth);
    });

    it('limits the zoom for bounds of no size', () => {
        expect(resolveGoal({ type: 'fit', bounds: createPositionBounds(CENTER) }).zoom).toBe(15);
    });

    it('stays within the zoom range when panels cover the whole map', () => {
        expect(
            resolveGoal({ type: 'fit', bounds: TALL_BOUNDS }, { top: 400, bottom: 600 }).zoom,
        ).toBe(MIN_ZOOM);
    });

    it('pans a covered position just clear of the panel', () => {
        const camera = resolveGoal({ type: 'reveal', bounds: createPositionBounds(CENTER) });

        expect(getScreenY(CENTER, camera)).toBeCloseTo(408);
        expect(camera.zoom).toBe(14);
    });

    it('does not move the camera for a position that is in view', () => {
        const bounds = createPositionBounds({ lat: 49.21, lon: 20 });

        expect(resolveGoal({ type: 'reveal', bounds })).toBe(viewport.camera);
    });

    it('zooms out to reveal bounds that are too large', () => {
        expect(resolveGoal({ type: 'reveal', bounds: TALL_BOUNDS }).zoom).toBeLessThan(12);
    });

    it('keeps the zoom when there is a fallback position', () => {
        expect(
            resolveGoal({ type: 'reveal', bounds: TALL_BOUNDS, fallbackPosition: CENTER }).zoom,
        ).toBe(14);
    });
});

describe('getRouteChangeGoal', () => {
    const [a, b, c] = [49.2, 49.21, 49.22].map((lat, index) => createPoint('abc'[index], { lat }));
    const shortcut = createStraightSection(a, b, {
        id: 'shortcut',
        distanceM: 900,
        timeForwardMin: 60,
    });
    const network = createNetwork(
        [createStraightSection(a, b), createStraightSection(b, c), shortcut],
        [a, b, c],
    );
    const route = computeTestRoute(network, ['a', 'b']);
    const bounds = { south: 49.2, north: 49.21, west: 20, east: 20 };

    it('fits a route that was not picked on the map', () => {
        expect(getRouteChangeGoal({ previousRoute: null, route })).toEqual({ type: 'fit', bounds });
    });

    it('only pans after a pick on the map', () => {
        const goal = getRouteChangeGoal({ previousRoute: null, route, pickedPosition: b });

        expect(goal).toEqual({ type: 'reveal', bounds, fallbackPosition: b });
    });

    it('reveals a new path between the same waypoints', () => {
        const previousRoute = computeTestRoute(network, ['a', 'b'], { goal: 'shortest' });

        expect(getRouteChangeGoal({ previousRoute, route })).toEqual({ type: 'reveal', bounds });
    });

    it('returns null when the last waypoint is removed', () => {
        const previousRoute = computeTestRoute(network, ['a', 'b', 'c']);

        expect(getRouteChangeGoal({ previousRoute, route })).toBeNull();
    });

    it('returns null when only the times change', () => {
        const previousRoute = computeTestRoute(network, ['a', 'b'], { pacePercent: 120 });

        expect(getRouteChangeGoal({ previousRoute, route })).toBeNull();
    });
});
