import { createSection } from '../../../test/fixtures/network';
import type { Vertex } from '../geo/geometry';
import { createTraversal } from '../network/traversal';
import { layOutRoutePicture, ROUTE_MARGIN } from './routePictureLayout';

const SIZE = { width: 350, height: 200 };
const START: Vertex = [49.2, 20, 1000];

function createSteps(end: Vertex, isForward = true) {
    return [createTraversal(createSection('a', 'b', { geometry: [START, end] }), isForward)];
}

function matchPoint(x: number, y: number) {
    return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

describe('layOutRoutePicture', () => {
    it('fits a northward route to the height', () => {
        const layout = layOutRoutePicture(createSteps([49.25, 20, 1000]), SIZE);

        expect(layout?.line).toEqual([
            matchPoint(175, 200 - ROUTE_MARGIN),
            matchPoint(175, ROUTE_MARGIN),
        ]);
    });

    it('fits an eastward route to the width', () => {
        const layout = layOutRoutePicture(createSteps([49.2, 20.4, 1000]), SIZE);

        expect(layout?.line).toEqual([
            matchPoint(ROUTE_MARGIN, 100),
            matchPoint(350 - ROUTE_MARGIN, 100),
        ]);
    });

    it('starts a backward step at the end of its section', () => {
        const layout = layOutRoutePicture(createSteps([49.25, 20, 1000], false), SIZE);

        expect(layout?.line[0]).toEqual(matchPoint(175, ROUTE_MARGIN));
    });

    it('limits the zoom for a route of zero length', () => {
        expect(layOutRoutePicture(createSteps(START), SIZE)?.viewport.camera.zoom).toBe(14);
    });

    it('returns null for a route without steps', () => {
        expect(layOutRoutePicture([], SIZE)).toBeNull();
    });

    it('returns null for a picture without area', () => {
        expect(layOutRoutePicture(createSteps(START), { width: 350, height: 0 })).toBeNull();
    });
});
