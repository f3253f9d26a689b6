import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { computeNetworkStatistics } from './networkStatistics';

const FORWARD_PUBLISHED = { timeForwardSource: 'published', timeBackwardSource: 'estimated' };
const ESTIMATED = { timeForwardSource: 'estimated', timeBackwardSource: 'estimated' };

it('counts the network and weights published times by length', () => {
    const sections = [
        createSection('a', 'b', { distanceM: 3000, ...FORWARD_PUBLISHED }),
        createSection('b', 'c', { distanceM: 1000, ...ESTIMATED }),
    ];

    expect(computeNetworkStatistics(createNetwork(sections, [createPoint('off-trail')]))).toEqual({
        pointCount: 4,
        sectionCount: 2,
        distanceM: 4000,
        publishedTimePercent: 37,
    });
});

it('ignores the time of a forbidden direction', () => {
    const section = createSection('a', 'b', { isOneWay: true, ...FORWARD_PUBLISHED });

    expect(computeNetworkStatistics(createNetwork([section])).publishedTimePercent).toBe(100);
});
