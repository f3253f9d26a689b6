import { createNetwork, createSection } from '../../test/fixtures/network';
import { applyClosures, closureSchema } from './applyClosures';
import { parseTable } from './readTable';

const WINTER = { from: '11-01', to: '05-31' };
const NETWORK = createNetwork([
    createSection('a', 'b'),
    createSection('b', 'c', { seasonalClosure: { from: '01-01', to: '01-31' } }),
]);

function getClosures(row = '') {
    const { sections } = applyClosures(NETWORK, {
        mappedClosures: [{ section_id: 'a-b', ...WINTER }],
        closures: parseTable(`path,from,to,source\n${row}`, 'closures.csv', closureSchema),
    });
    return sections.map((section) => section.seasonalClosure);
}

describe('applyClosures', () => {
    it('replaces earlier closures with the mapped ones', () => {
        expect(getClosures()).toEqual([WINTER, undefined]);
    });

    it('applies a row to every section of its path', () => {
        const expected = { from: '12-01', to: '05-15' };

        expect(getClosures('a > c,12-01,05-15,press')).toEqual([expected, expected]);
    });

    it('opens a mapped closure with a row that has no dates', () => {
        expect(getClosures('a > b,,,press')).toEqual([undefined, undefined]);
    });

    it.each([
        ['an unknown point', 'a > x,12-01,05-15,press'],
        ['day and month swapped', 'a > b,01-12,15-05,press'],
        ['one date', 'a > b,12-01,,press'],
    ])('names the line of a row with %s', (_, row) => {
        expect(() => getClosures(row)).toThrow('closures.csv:2');
    });
});
