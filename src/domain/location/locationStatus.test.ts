import { createFix, getGridPosition } from '../../../test/fixtures/hike';
import { getLocationStatus } from './locationStatus';

const FIX = createFix(getGridPosition(0));
const NOW_MS = FIX.timestampMs;

it.each(['undetermined', 'denied', 'servicesOff', 'approximate'])(
    'reports %s access whatever the fix',
    (access) => {
        expect(getLocationStatus(access, FIX, NOW_MS)).toBe(access);
    },
);

it('waits while there is no fix', () => {
    expect(getLocationStatus('precise', null, NOW_MS)).toBe('waiting');
});

it.each([
    ['current', { accuracyM: 50, timestampMs: NOW_MS - 60_000 }],
    ['stale', { timestampMs: NOW_MS - 60_001 }],
    ['inaccurate', { accuracyM: 51 }],
    ['approximate', { accuracyM: 2000 }],
    ['outsideTatras', { lat: 50.06 }],
])('gives %s for a fix with %j', (expected, overrides) => {
    expect(getLocationStatus('precise', { ...FIX, ...overrides }, NOW_MS)).toBe(expected);
});
