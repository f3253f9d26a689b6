import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { loadBundledNetwork } from '../network/bundledNetwork';
import { SEARCH_MODES } from './searchMode';
import { NOTABLE_POINT_COUNT, suggestPoints } from './suggestPoints';

const HUT = createPoint('hut', { type: 'hut', importanceScore: 50 });
const PEAK = createPoint('peak', { type: 'peak', importanceScore: 80 });
const OFF_TRAIL_PEAK = createPoint('off-trail', { type: 'peak', importanceScore: 100 });
const NETWORK = createNetwork([createSection('hut', 'peak')], [HUT, PEAK, OFF_TRAIL_PEAK]);

it('offers trail points by descending importance', () => {
    expect(suggestPoints(NETWORK, [], 'all').notablePoints).toEqual([PEAK, HUT]);
});

it('does not repeat a recent point among the notable ones', () => {
    expect(suggestPoints(NETWORK, ['peak'], 'all')).toEqual({
        recentPoints: [PEAK],
        notablePoints: [HUT],
    });
});

it('applies the search mode to both groups', () => {
    expect(suggestPoints(NETWORK, ['hut', 'off-trail'], 'peaks')).toEqual({
        recentPoints: [OFF_TRAIL_PEAK],
        notablePoints: [PEAK],
    });
});

it.each(SEARCH_MODES)('has a full list on the first run in mode %s', (searchMode) => {
    const { notablePoints } = suggestPoints(loadBundledNetwork(), [], searchMode);

    expect(notablePoints).toHaveLength(NOTABLE_POINT_COUNT);
});
