import { createSavedRoute } from '../../../test/fixtures/savedRoutes';
import { getRoutePlan, savedRouteSchema } from './savedRoute';

function isValidRoute(overrides) {
    return savedRouteSchema.safeParse(createSavedRoute(1, overrides)).success;
}

describe('savedRouteSchema', () => {
    it.each([
        ['a name of 60 characters', { name: 'ł'.repeat(60) }],
        ['a name of 60 emoji', { name: '🥾'.repeat(60) }],
        ['20 points', { pointIds: Array(20).fill('a') }],
        ['a UUID with no standard version', { id: '00000000-0000-0000-0000-000000000001' }],
        ['an upper-case UUID', { id: 'A3BB189E-8BF9-3888-9912-ACE4E6543002' }],
        ['a timestamp with an offset', { createdAt: '2027-01-02T10:00:00+01:00' }],
        ['a timestamp with no time zone', { createdAt: '2027-01-02T10:00:00.123456' }],
    ])('accepts %s', (_title, overrides) => {
        expect(isValidRoute(overrides)).toBe(true);
    });

    it.each([
        ['a blank name', { name: ' \u00a0\n' }],
        ['a name of 61 characters', { name: 'a'.repeat(61) }],
        ['one point', { pointIds: ['a'] }],
        ['21 points', { pointIds: Array(21).fill('a') }],
        ['an id that is not a UUID', { id: 'route-1' }],
        ['an unknown goal', { goal: 'scenic' }],
        ['a trip date that does not exist', { tripDate: '2027-02-30' }],
    ])('rejects %s', (_title, overrides) => {
        expect(isValidRoute(overrides)).toBe(false);
    });

    it.each([
        ['name', ' Rysy ', 'Rysy'],
        ['name', 'Rysy\r\nin July\0', 'Rysy in July'],
        ['createdAt', '2027-01-02 10:00:00Z', '2027-01-02T10:00:00Z'],
        ['createdAt', '2027-01-02T10:00:00+0100', '2027-01-02T10:00:00+01:00'],
    ])('normalizes the %s %j to %j', (field, value, expectedValue) => {
        const route = savedRouteSchema.parse(createSavedRoute(1, { [field]: value }));

        expect(route).toHaveProperty(field, expectedValue);
    });
});

describe('getRoutePlan', () => {
    it('puts only the trip options in options', () => {
        const route = createSavedRoute(1, { goal: 'shortest', maxDifficulty: 3 });

        expect(getRoutePlan(route)).toStrictEqual({
            pointIds: route.pointIds,
            goal: 'shortest',
            options: { maxDifficulty: 3 },
        });
    });

    it('removes consecutive duplicate points', () => {
        const route = createSavedRoute(1, { pointIds: ['a', 'a', 'b', 'a'] });

        expect(getRoutePlan(route).pointIds).toEqual(['a', 'b', 'a']);
    });
});
