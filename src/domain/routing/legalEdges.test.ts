import { createNetwork, createSection } from '../../../test/fixtures/network';
import { WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { getGraph } from './graph';
import { getLegalEdges } from './legalEdges';

const graph = getGraph(
    createNetwork([
        createSection('A', 'B', { id: 'winter', seasonalClosure: WINTER_CLOSURE }),
        createSection('A', 'B', { id: 'spring', seasonalClosure: { from: '03-01', to: '06-14' } }),
        createSection('B', 'A', { id: 'oneWay', isOneWay: true }),
    ]),
);

it.each([
    [{ tripDate: '2027-01-08' }, ['spring']],
    [{ tripDate: '2027-04-01' }, []],
    [{ tripDate: '2027-06-01' }, ['winter']],
    [{}, ['winter', 'spring']],
    [{ isOneWayIgnored: true }, ['winter', 'spring', 'oneWay']],
])('under %j, returns the edges %j from the first node', (restrictions, expectedIds) => {
    const [edges] = getLegalEdges(graph, restrictions);

    expect(edges.map((edge) => edge.traversal.section.id)).toEqual(expectedIds);
});

it('shares one result between dates with the same closures', () => {
    expect(getLegalEdges(graph, { tripDate: '2027-07-15' })).toBe(
        getLegalEdges(graph, { tripDate: '2028-09-01' }),
    );
});
