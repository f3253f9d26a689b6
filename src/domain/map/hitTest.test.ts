import { createStraightSection, createViewport } from '../../../test/fixtures/map';
import { createNetwork, createPoint } from '../../../test/fixtures/network';
import type { LatLon } from '../geo/geometry';
import { projectToPixels, unprojectFromPixels } from '../geo/webMercator';
import { findPressedFeature } from './hitTest';
import { computeMarkers } from './markers';

const summit = createPoint('summit', { name: 'Kasprowy', type: 'peak', importanceScore: 95 });
const junction = createPoint('junction', { lat: 49.17, importanceScore: 30 });
const network = createNetwork([createStraightSection(summit, junction)], [summit, junction]);
const SECTION = { type: 'section', sectionId: 'summit-junction' };
const SUMMIT = { type: 'point', pointId: 'summit' };

function pressNear(position: LatLon, offsetX: number, offsetY: number, zoom = 13) {
    const viewport = createViewport(summit, zoom);
    const markers = computeMarkers(network, { viewport, language: 'en', background: 'relief' });
    const { x, y } = projectToPixels(position, zoom);
    const pressPosition = unprojectFromPixels({ x: x + offsetX, y: y + offsetY }, zoom);
    return findPressedFeature(network, markers, pressPosition, zoom);
}

describe('findPressedFeature', () => {
    it('prefers a point within 24 pt to the pressed trail', () => {
        expect(pressNear(summit, 0, 23)).toEqual(SUMMIT);
    });

    it('selects the trail beyond 24 pt from the point', () => {
        expect(pressNear(summit, 0, 25)).toEqual(SECTION);
    });

    it('selects a trail only within 24 pt of it', () => {
        expect(pressNear(summit, 23, 100)).toEqual(SECTION);
        expect(pressNear(summit, 25, 100)).toBeNull();
    });

    it('selects a point from a press on its name', () => {
        expect(pressNear(summit, 50, 0)).toEqual(SUMMIT);
    });

    it('ignores a point that is not shown at the zoom', () => {
        expect(pressNear(junction, 0, 0, 11)).toEqual(SECTION);
    });
});
