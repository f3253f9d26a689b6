import * as fc from 'fast-check';

import { createNetwork, createPoint } from '../../../test/fixtures/network';
import type { Point } from '../network/types';
import { searchPoints } from './searchPoints';

// Two letters make matches of every rank frequent.
const wordArbitrary = fc.string({ unit: fc.constantFrom('a', 'b'), minLength: 1, maxLength: 3 });
const phraseArbitrary = fc
    .array(wordArbitrary, { minLength: 1, maxLength: 3 })
    .map((words) => words.join(' '));
const pointsArbitrary = fc
    .array(
        fc.record({
            name: phraseArbitrary,
            altNames: fc.array(phraseArbitrary, { maxLength: 2 }),
            importanceScore: fc.nat(5),
        }),
        { maxLength: 50, size: 'max' },
    )
    .map((records) => records.map((record, index) => createPoint(`p${index}`, record)));

function computeMatchRank(name: string, query: string) {
    const words = query.split(' ');
    const rank = [
        name === query,
        name.startsWith(query),
        words.every((word) => name.split(' ').some((nameWord) => nameWord.startsWith(word))),
        words.every((word) => name.includes(word)),
    ].indexOf(true);
    return rank === -1 ? Infinity : rank;
}

function searchExhaustively(points: Point[], query: string) {
    return points
        .map((point) => ({
            point,
            rank: Math.min(
                ...[point.name, ...point.altNames].map((name) => computeMatchRank(name, query)),
            ),
        }))
        .filter(({ rank }) => rank < Infinity)
        .sort((a, b) => a.rank - b.rank || b.point.importanceScore - a.point.importanceScore)
        .slice(0, 30);
}

describe('searchPoints on random names', () => {
    it('equals ranking and sorting every point', async () => {
        const property = fc.property(pointsArbitrary, phraseArbitrary, (points, query) => {
            expect(
                searchPoints(createNetwork([], points), query, 'all').map(({ point }) => point.id),
            ).toEqual(searchExhaustively(points, query).map(({ point }) => point.id));
        });
        await fc.assert(property, { seed: 2499, numRuns: 300 });
    });
});
