import { createPoint } from '../../../test/fixtures/network';
import { getPointName } from './pointName';

const point = createPoint('lomnicky-stit', { name: 'Lomnický štít', namePl: 'Łomnica' });

describe('getPointName', () => {
    it('returns the name for the language', () => {
        expect(getPointName(point, 'pl')).toBe('Łomnica');
    });

    it.each(['en', 'sk'] as const)('falls back to the local name for %s', (language) => {
        expect(getPointName(point, language)).toBe('Lomnický štít');
    });
});
