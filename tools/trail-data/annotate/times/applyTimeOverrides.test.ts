import { createSection } from '../../../../test/fixtures/network';
import { applyTimeOverrides } from './applyTimeOverrides';

const sections = [
    createSection('a', 'b', { timeForwardMin: 10, timeForwardSource: 'estimated' }),
    createSection('c', 'b', { timeBackwardMin: 30 }),
];

function createOverride(path, timeMin) {
    return { path, time_min: timeMin, source: 'signpost', location: 'time-overrides.csv:2' };
}

describe('applyTimeOverrides', () => {
    it('sets one direction of a section and marks it as published', () => {
        const [section] = applyTimeOverrides(sections, [createOverride(['a', 'b'], 37)]);

        expect(section).toEqual({
            ...sections[0],
            timeForwardMin: 37,
            timeForwardSource: 'published',
        });
    });

    it('divides the time of a longer path in proportion, with an exact sum', () => {
        const [first, second] = applyTimeOverrides(sections, [createOverride(['a', 'c'], 59)]);

        expect([first.timeForwardMin, second.timeBackwardMin]).toEqual([15, 44]);
    });

    it('rejects an unknown point id', () => {
        expect(() => applyTimeOverrides(sections, [createOverride(['a', 'x'], 5)])).toThrow(
            'time-overrides.csv:2: "x" is not the id of a trail point or section',
        );
    });

    it('rejects two overrides of the same direction of a section', () => {
        const overrides = [createOverride(['a', 'b'], 5), createOverride(['a', 'c'], 50)];

        expect(() => applyTimeOverrides(sections, overrides)).toThrow(
            '"a-b:forward" already has a time override',
        );
    });

    it('rejects a time that leaves a section less than 1 minute', () => {
        expect(() => applyTimeOverrides(sections, [createOverride(['a', 'c'], 1)])).toThrow(
            'time_min 1 is less than the section count 2',
        );
    });
});
