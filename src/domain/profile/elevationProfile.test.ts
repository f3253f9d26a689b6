import { max, pairs } from 'd3-array';

import { createNetwork, createSection } from '../../../test/fixtures/network';
import { computeTestRoute } from '../../../test/fixtures/routing';
import { createStraightGeometry } from '../../../test/fixtures/straightGeometry';
import { sampleElevationProfile } from './elevationProfile';

// The geometries measure 980 m and 1950 m.
const network = createNetwork([
    createSection('A', 'B', {
        distanceM: 1000,
        geometry: createStraightGeometry({ 0: 1000, 515: 1894, 980: 1200 }),
    }),
    createSection('B', 'C', {
        distanceM: 2000,
        geometry: createStraightGeometry({ 980: 1200, 2930: 1500 }),
    }),
]);
const { steps } = computeTestRoute(network, ['A', 'C']);

describe('sampleElevationProfile', () => {
    const samples = sampleElevationProfile(steps);

    it('ends at the total distance', () => {
        expect(samples.at(-1)).toMatchObject({ distanceM: 3000, elevationM: 1500, stepIndex: 1 });
    });

    it('has one sample at the listed distance of a junction', () => {
        expect(samples.filter((sample) => sample.distanceM === 1000)).toMatchObject([
            { elevationM: 1200, stepIndex: 0 },
        ]);
    });

    it('keeps a summit that lies between two multiples of 50 m', () => {
        expect(max(samples, (sample) => sample.elevationM)).toBe(1894);
    });

    it('spaces samples at most 50 m apart', () => {
        expect(max(pairs(samples, (a, b) => b.distanceM - a.distanceM))).toBeLessThanOrEqual(50);
    });

    it('interpolates elevation between vertices', () => {
        expect(samples.find((sample) => sample.distanceM === 2000)?.elevationM).toBe(1350);
    });

    it('reverses the geometry of backward sections', () => {
        const reversed = sampleElevationProfile(computeTestRoute(network, ['C', 'A']).steps);
        expect(
            reversed
                .filter((sample) => sample.distanceM % 1000 === 0)
                .map((sample) => sample.elevationM),
        ).toEqual([1500, 1350, 1200, 1000]);
    });

    it('starts the profile of a single step at zero', () => {
        expect(sampleElevationProfile([steps[1]])[0]).toMatchObject({
            distanceM: 0,
            elevationM: 1200,
        });
    });

    it('spans the listed distance of a section whose ends coincide', () => {
        const section = createSection('A', 'B', {
            distanceM: 1,
            geometry: [
                [49.2, 20, 1000],
                [49.2, 20, 1000],
            ],
        });
        const route = computeTestRoute(createNetwork([section]), ['A', 'B']);
        expect(sampleElevationProfile(route.steps).map((sample) => sample.distanceM)).toEqual([
            0, 1,
        ]);
    });

    it('is empty without steps', () => {
        expect(sampleElevationProfile([])).toEqual([]);
    });
});
