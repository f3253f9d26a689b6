import { pairs } from 'd3-array';
import * as fc from 'fast-check';

import { createStraightSection } from '../../../test/fixtures/map';
import { createPoint } from '../../../test/fixtures/network';
import { mergeSections } from './mergeSections';
import { CLOSE_BAND, OVERVIEW_BAND } from './zoomBands';

/** Point `number` has that elevation, so a line can be read as a list of point numbers. */
function mergeEdges(edges: number[][], maxRetraceCount = 0) {
    const sections = edges.map((edge) => {
        const [from, to] = edge.map((number) => createPoint(`${number}`, { elevationM: number }));
        return createStraightSection(from, to);
    });
    return mergeSections(sections, CLOSE_BAND, maxRetraceCount).map((line) =>
        line.map((vertex) => vertex[2]),
    );
}

function getEdgeKeys(lines: number[][]) {
    return lines.flatMap((line) => pairs(line).map((edge) => edge.sort().join())).sort();
}

const edgesArbitrary = fc.array(fc.tuple(fc.nat(7), fc.nat(7)), { maxLength: 20 });

describe('mergeSections', () => {
    it('joins consecutive sections whatever their order and direction', () => {
        expect(
            mergeEdges([
                [2, 3],
                [1, 2],
                [4, 3],
            ]),
        ).toEqual([[1, 2, 3, 4]]);
    });

    it('starts a second line at a fork', () => {
        expect(
            mergeEdges([
                [1, 2],
                [2, 3],
                [2, 4],
            ]),
        ).toEqual([
            [1, 2, 3],
            [4, 2],
        ]);
    });

    it('covers a fork with one line when it may retrace', () => {
        expect(
            mergeEdges(
                [
                    [1, 2],
                    [2, 3],
                    [2, 4],
                ],
                1,
            ),
        ).toEqual([[1, 2, 3, 2, 4]]);
    });

    it('draws each section exactly once without retracing', async () => {
        const property = fc.property(edgesArbitrary, (edges) => {
            expect(getEdgeKeys(mergeEdges(edges))).toEqual(getEdgeKeys(edges));
        });
        await fc.assert(property, { seed: 1 });
    });

    it('draws every section and nothing else with retracing', async () => {
        const property = fc.property(edgesArbitrary, fc.nat(5), (edges, maxRetraceCount) => {
            const lines = mergeEdges(edges, maxRetraceCount);
            expect(new Set(getEdgeKeys(lines))).toEqual(new Set(getEdgeKeys(edges)));
        });
        await fc.assert(property, { seed: 2 });
    });

    it('drops a vertex 56 m from the previous one in the overview', () => {
        const geometry = [
            [49.2, 20, 1],
            [49.2005, 20.0001, 2],
            [49.21, 20, 3],
        ] as const;
        const section = createStraightSection(createPoint('a'), createPoint('b'), {
            geometry: [...geometry],
        });

        expect(mergeSections([section], OVERVIEW_BAND)).toEqual([[geometry[0], geometry[2]]]);
    });
});
