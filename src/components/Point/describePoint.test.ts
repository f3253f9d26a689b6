import { createNetwork, createPoint } from '../../../test/fixtures/network';
import { METERS_PER_DEGREE_LAT } from '../../domain/geo/geometry';
import { describePoint } from './describePoint';

const PEAK = createPoint('krivan', {
    name: 'Kriváň',
    namePl: 'Krywań',
    type: 'peak',
    importanceScore: 97,
});
const PASS = createPoint('pass', {
    type: 'pass',
    country: 'SK',
    lat: PEAK.lat + 1200 / METERS_PER_DEGREE_LAT,
});
const NETWORK = createNetwork([], [PEAK, PASS]);

it.each([
    ['en', 'English'],
    ['pl', 'Polski'],
    ['sk', 'Slovenský'],
])('returns the written description in %s', (language, expected) => {
    const point = {
        ...PASS,
        description: 'English',
        descriptionPl: 'Polski',
        descriptionSk: 'Slovenský',
    };

    expect(describePoint(NETWORK, point, language)).toBe(expected);
});

it.each([
    ['en', 'Pass in Slovakia, 1.2 km north of Kriváň.'],
    ['pl', 'Przełęcz na Słowacji, 1,2 km na północ od szczytu Krywań.'],
    ['sk', 'Sedlo na Slovensku, 1,2 km na sever od vrcholu Kriváň.'],
])('composes a sentence in %s for a point without one', (language, expected) => {
    expect(describePoint(NETWORK, PASS, language)).toBe(expected);
});

it('states only the side when the network has no landmark', () => {
    const point = { ...PASS, isOnBorder: true };

    expect(describePoint(createNetwork([], [point]), point, 'en')).toBe(
        'Pass on the Polish-Slovak border.',
    );
});
