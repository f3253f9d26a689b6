import { sum } from 'd3-array';

import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { createTraversal } from '../../src/domain/network/traversal';
import { computePublishedFraction } from '../../tools/trail-data/annotate/evaluation/coverage';
import { resolvePointPath } from '../../tools/trail-data/annotate/resolvePointPath';
import { createSegmentGraph } from '../../tools/trail-data/annotate/segmentGraph';
import { readAnnotationTables } from '../../tools/trail-data/annotate/tables';
import { fitPaceModel } from '../../tools/trail-data/annotate/times/fitPaceModel';
import { matchPublishedTimes } from '../../tools/trail-data/annotate/times/matchPublishedTimes';

const network = loadBundledNetwork();
const { publishedTimes, timeSources, timeOverrides } = readAnnotationTables();
const matchedTimes = matchPublishedTimes(network.sections, publishedTimes, timeSources);

describe('walking times of the bundled network', () => {
    it.each([
        [0.65, 0],
        [0.88, 1500],
    ])('has a source for %d of the directed length above %d m', (fraction, minElevationM) => {
        expect(computePublishedFraction(matchedTimes, minElevationM)).toBeGreaterThanOrEqual(
            fraction,
        );
    });

    it('is slower uphill than downhill on every two-way section that gains 100 m', () => {
        const invertedSections = network.sections.filter((section) => {
            const gainM = section.ascentM - section.descentM;
            const uphill = createTraversal(section, gainM > 0);
            const downhill = createTraversal(section, gainM <= 0);
            return (
                !section.isOneWay && Math.abs(gainM) >= 100 && uphill.timeMin <= downhill.timeMin
            );
        });

        expect(invertedSections.map((section) => section.id)).toEqual([]);
    });

    it('implies no speed above 6 km/h on a section of 1 km or more', () => {
        const fastSections = network.sections.filter(
            ({ distanceM, timeForwardMin, timeBackwardMin }) =>
                distanceM >= 1000 && distanceM / Math.min(timeForwardMin, timeBackwardMin) > 100,
        );

        expect(fastSections.map((section) => section.id)).toEqual([]);
    });

    it('changes the total of published sections under 300 m by less than 2% in rounding', () => {
        const graph = createSegmentGraph(network.sections);
        const overriddenSections = timeOverrides
            .flatMap((row) => resolvePointPath(graph, row))
            .map(({ segment }) => segment.section);
        const isShort = (section) =>
            section.distanceM < 300 &&
            section.timeForwardSource === 'published' &&
            !overriddenSections.includes(section);
        const predictTimeMin = fitPaceModel(matchedTimes.observations);

        const roundedMin = sum(
            network.sections.filter(isShort),
            (section) => section.timeForwardMin,
        );
        const unroundedMin = sum(
            matchedTimes.segments.filter((segment) => isShort(segment.section)),
            (segment) => predictTimeMin({ segment, isForward: true }),
        );

        expect(Math.abs(roundedMin / unroundedMin - 1)).toBeLessThan(0.02);
    });
});
