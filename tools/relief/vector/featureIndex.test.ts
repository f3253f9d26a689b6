import { createAreaFeature } from '../../../test/fixtures/reliefSources';
import { createFeatureIndex } from './featureIndex';

const BOUNDS = { south: 49.2, west: 20, north: 49.21, east: 20.01 };

describe('createFeatureIndex', () => {
    it.each([
        [{ name: 'Morskie Oko', natural: 'water' }, 'lake'],
        [{ building: 'chapel' }, 'building'],
        [{ boundary: 'administrative', admin_level: '2' }, 'stateBorder'],
    ] as const)('classifies %j as %s', (tags, featureClass) => {
        const index = createFeatureIndex([createAreaFeature(tags, BOUNDS)]);

        expect(index.findShapes(featureClass, BOUNDS)).toHaveLength(1);
        expect(index.findShapes('forest', BOUNDS)).toEqual([]);
    });

    it('omits shapes outside the bounds', () => {
        const index = createFeatureIndex([createAreaFeature({ natural: 'water' }, BOUNDS)]);

        expect(index.findShapes('lake', { ...BOUNDS, west: 20.1, east: 20.2 })).toEqual([]);
    });

    it('rejects a basemap with nothing to draw', () => {
        const features = [createAreaFeature({ natural: 'scree' }, BOUNDS)];

        expect(() => createFeatureIndex(features)).toThrow('no line or area');
    });
});
