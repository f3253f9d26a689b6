import { createNetwork, createSection } from '../../test/fixtures/network';
import { buildFixtureTopology, createWay } from '../../test/fixtures/trailSources';
import { applyClosures } from './applyClosures';
import { serializeNetwork } from './networkFile';

const WINTER = { from: '11-01', to: '05-31' };
const NETWORK = createNetwork([createSection('a', 'b', { seasonalClosure: WINTER })]);

const parseSerialized = (network) => JSON.parse(serializeNetwork(network));

afterEach(() => jest.useRealTimers());

describe('serializeNetwork', () => {
    it('keeps every record', () => {
        expect(parseSerialized(NETWORK)).toEqual({
            ...NETWORK,
            dataVersion: expect.stringMatching(/^test\.[0-9a-f]{8}$/),
        });
    });

    it('changes dataVersion when a record changes', () => {
        const changedNetwork = createNetwork([{ ...NETWORK.sections[0], timeForwardMin: 25 }]);

        expect(parseSerialized(changedNetwork).dataVersion).not.toBe(
            parseSerialized(NETWORK).dataVersion,
        );
    });

    it('gives the same bytes for a build during a closure as in summer', () => {
        const buildOnDate = (date) => {
            jest.useFakeTimers({ now: new Date(date) });
            const { network, facts } = buildFixtureTopology({
                ways: [createWay('0,0 1000,0', { closure: WINTER })],
            });
            return serializeNetwork(applyClosures(network, { ...facts, closures: [] }));
        };

        expect(buildOnDate('2027-01-08')).toBe(buildOnDate('2027-07-15'));
    });
});
