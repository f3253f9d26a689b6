import { layOutTestChart } from '../../../test/fixtures/chart';
import { projectDistance, unprojectDistance } from './chartScale';

function getTickTexts(ticks) {
    return ticks.map((tick) => tick.label.text);
}

describe('distance axis', () => {
    it('has round ticks and ends with the total distance', () => {
        const { distanceTicks } = layOutTestChart(['valley', 'summit']);

        expect(getTickTexts(distanceTicks)).toEqual(['0', '1', '2', '3', '4', '5', '6', '7.3 km']);
    });

    it('puts the total distance at the right edge of the plot', () => {
        const { distanceTicks, scale } = layOutTestChart(['valley', 'summit']);

        expect(distanceTicks.at(-1)).toMatchObject({ value: 7270, position: scale.plot.right });
    });

    it('uses the decimal separator of the language on a short section', () => {
        const { distanceTicks } = layOutTestChart(['valley', 'bridge'], { language: 'pl' });

        expect(getTickTexts(distanceTicks)).toEqual(['0', '0,1', '0,2', '0,3', '0,4 km']);
    });
});

describe('elevation axis', () => {
    it('has round ticks', () => {
        const { elevationTicks } = layOutTestChart(['hut', 'summit']);

        expect(getTickTexts(elevationTicks)).toEqual(['1400', '1600', '1800', '2000', '2200']);
    });

    it('ends at the highest point', () => {
        expect(layOutTestChart(['valley', 'summit']).scale.topElevationM).toBe(2345);
    });

    it('spans at least 100 m on a level section', () => {
        const { scale } = layOutTestChart(['valley', 'bridge']);

        expect(scale.topElevationM - scale.bottomElevationM).toBeGreaterThanOrEqual(100);
    });
});

describe('unprojectDistance', () => {
    const { scale } = layOutTestChart(['valley', 'summit']);

    it('inverts projectDistance', () => {
        expect(unprojectDistance(projectDistance(1234, scale), scale)).toBeCloseTo(1234);
    });

    it('clamps an x outside the plot to the ends of the route', () => {
        expect([-50, 5000].map((x) => unprojectDistance(x, scale))).toEqual([0, 7270]);
    });
});
