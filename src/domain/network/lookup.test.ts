import { createNetwork, createSection } from '../../../test/fixtures/network';
import { findPoint, findSection, getPoint, getSection } from './lookup';

const network = createNetwork([createSection('A', 'B')]);

describe('network lookup', () => {
    it('returns a point by id', () => {
        expect(getPoint(network, 'B')).toBe(network.points[1]);
    });

    it('returns a section by id', () => {
        expect(getSection(network, 'A-B')).toBe(network.sections[0]);
    });

    it.each([findPoint, findSection])('%p returns undefined for an unknown id', (find) => {
        expect(find(network, 'constructor')).toBeUndefined();
    });

    it.each([getPoint, getSection])('%p names an unknown id in its error', (get) => {
        expect(() => get(network, 'removed')).toThrow('"removed" is not in dataVersion test');
    });
});
