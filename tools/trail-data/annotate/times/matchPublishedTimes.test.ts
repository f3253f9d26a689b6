import { createSourceRows, createTimeRow, createTrail } from '../../../../test/fixtures/annotation';
import { matchPublishedTimes } from './matchPublishedTimes';

const trail = createTrail([0, 1000], [1000, 1000], [2000, 1000], [3000, 1000]);
const row = createTimeRow('guide', [0, 3000], 45);
const sources = createSourceRows([row]);

describe('matchPublishedTimes', () => {
    it('selects the parallel section that an intermediate coordinate lies on', () => {
        const [direct] = trail;
        const [start, end] = direct.geometry;
        const detour = { ...direct, id: 'detour', geometry: [start, [49.2045, 20.005, 1000], end] };
        const path = detour.geometry.map(([lat, lon]) => ({ lat, lon }));

        const { observations } = matchPublishedTimes(
            [direct, detour],
            [{ ...row, path, distance_m: 1240 }],
            sources,
        );

        const sectionIds = new Set(observations[0].path.map(({ segment }) => segment.section.id));
        expect([...sectionIds]).toEqual(['detour']);
    });

    it('rejects a coordinate that is off the network', () => {
        const offTrailRow = createTimeRow('guide', [0, 3500], 45);

        expect(() => matchPublishedTimes(trail, [offTrailRow], sources)).toThrow(
            'published-times.csv:2: no section lies within',
        );
    });

    it('rejects a row whose ends are not connected', () => {
        expect(() => matchPublishedTimes([trail[0], trail[2]], [row], sources)).toThrow(
            'no path leads from "Start" to "End"',
        );
    });

    it('rejects a path whose length differs from distance_m', () => {
        expect(() => matchPublishedTimes(trail, [{ ...row, distance_m: 4000 }], sources)).toThrow(
            'the matched path is 3000 m long, but distance_m is 4000',
        );
    });

    it('rejects an unknown source key', () => {
        expect(() => matchPublishedTimes(trail, [row], [])).toThrow(
            'source "guide" is not in time-sources.csv',
        );
    });

    it('rejects a source that no row uses', () => {
        expect(() => matchPublishedTimes(trail, [], sources)).toThrow(
            'time-sources.csv:2: key "guide" is unused',
        );
    });
});
