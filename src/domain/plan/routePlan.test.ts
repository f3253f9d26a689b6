import { isSamePlan } from './routePlan';

const PLAN = { pointIds: ['a', 'b'], goal: 'quickest', options: {} };

it('treats a cleared option as an absent one', () => {
    const options = { maxDifficulty: undefined, avoidedSectionIds: [] };

    expect(isSamePlan(PLAN, { ...PLAN, options })).toBe(true);
});

it.each([
    { pointIds: ['b', 'a'] },
    { goal: 'shortest' },
    { options: { tripDate: '2027-08-01' } },
    { options: { startTime: '07:00' } },
    { options: { maxDifficulty: 3 } },
    { options: { avoidedSectionIds: ['a-b'] } },
])('detects the difference %j', (difference) => {
    expect(isSamePlan(PLAN, { ...PLAN, ...difference })).toBe(false);
});
