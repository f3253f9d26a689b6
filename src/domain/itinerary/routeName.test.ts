import { createPoint } from '../../../test/fixtures/network';
import { formatRouteName } from './routeName';

const valley = createPoint('Valley', { nameSk: 'Dolina' });
const hut = createPoint('Hut', { elevationM: 1500 });
const summit = createPoint('Summit', { elevationM: 2000 });

describe('formatRouteName', () => {
    it('joins the two ends in the interface language', () => {
        expect(formatRouteName([valley, hut], 'sk')).toBe('Dolina – Hut');
    });

    it('adds the highest of the waypoints between the ends', () => {
        expect(formatRouteName([valley, hut, summit, valley], 'en')).toBe(
            'Valley – Summit – Valley',
        );
    });
});
