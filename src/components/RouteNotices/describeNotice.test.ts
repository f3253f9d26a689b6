import { createNetwork, createPoint, createSection } from '../../../test/fixtures/network';
import { computeTestRoute, JANUARY_OPTIONS, WINTER_CLOSURE } from '../../../test/fixtures/routing';
import { computeDaySchedule } from '../../domain/calendar/daySchedule';
import { listRouteNotices } from '../../domain/plan/routeNotices';
import { i18n } from '../../i18n/i18n';
import { formatSectionList } from '../textContext';
import { describeDaylight } from './describeDaylight';
import { describeNotice } from './describeNotice';

const RIDGE = createSection('a', 'b', { distanceM: 3000, timeForwardMin: 60, difficulty: 5 });
const VALLEY = createSection('a', 'b', {
    id: 'valley',
    distanceM: 6000,
    timeForwardMin: 135,
    difficulty: 2,
});

function createContext(sections) {
    const network = createNetwork(sections, [createPoint('Murowaniec', { type: 'hut' })]);
    return { t: i18n.t, language: 'en', network };
}

/** Describes the route from a to b on 8 January, when the sun is up from 07:34 to 16:00. */
function describeRoute(sections, { startTime, nowMs, ...overrides } = {}) {
    const context = { ...createContext(sections), nowMs };
    const options = { ...JANUARY_OPTIONS, ...overrides };
    const route = computeTestRoute(context.network, ['a', 'b'], options);
    const notices = listRouteNotices(context.network, route, options, startTime);
    return notices.map((notice) => describeNotice(notice, context));
}

describe('warnings', () => {
    it('names a closed section with its dates, and offers the first open day', () => {
        const [notice] = describeRoute([
            createSection('a', 'b', { seasonalClosure: WINTER_CLOSURE }),
        ]);

        expect(notice).toMatchObject({
            title: 'Seasonally closed section',
            message: 'Closed 1\u00a0November – 31\u00a0May:\n•\u00a0a – b',
            action: { label: 'Plan for 1 June', options: { tripDate: '2027-06-01' } },
        });
    });

    it('names a difficult section, and offers the limit that avoids it', () => {
        const [notice] = describeRoute([RIDGE, VALLEY]);

        expect(notice.message).toContain('a – b');
        expect(notice.action.options).toEqual({ maxDifficulty: 3 });
    });

    it.each([
        [{ difficulty: 4, hasChains: true }, 'Chains and rock'],
        [{ difficulty: 4, hasChains: false }, 'Steep scrambling'],
        [{ difficulty: 5, hasChains: true }, 'Exposed terrain'],
    ])('titles %j as "%s"', (grade, expectedTitle) => {
        expect(describeRoute([createSection('a', 'b', grade)])[0].title).toBe(expectedTitle);
    });

    it('warns against expecting chains on a difficult section without them', () => {
        const [notice] = describeRoute([createSection('a', 'b', { difficulty: 4 })]);

        expect(notice.message).toContain('Do not count on chains');
    });

    it('counts the sections beyond the first three of a long list', () => {
        const sections = ['ab', 'cd', 'ef', 'gh', 'ij'].map(([from, to]) =>
            createSection(from, to),
        );

        expect(formatSectionList(sections, createContext(sections))).toMatch(
            /e – f\n•\sand 2 more$/,
        );
    });
});

describe('detours', () => {
    it('gives the cause, the added time and the added distance', () => {
        const [notice] = describeRoute([RIDGE, VALLEY], { maxDifficulty: 3 });

        expect(notice.title).toBe('Easier detour +1:15\u00a0h');
        expect(notice.message).toMatch(/Above your difficulty limit.*a – b.*\+1:15\sh, \+3\.0 km/s);
    });

    it('shows a minus sign when the detour is quicker', () => {
        const sections = [RIDGE, { ...VALLEY, timeForwardMin: 50 }];

        const [notice] = describeRoute(sections, {
            goal: 'shortest',
            avoidedSectionIds: [RIDGE.id],
        });

        expect(notice.title).toBe('Avoided section detour −0:10\u00a0h');
    });

    it('offers to allow only the avoided sections that it lists', () => {
        const [notice] = describeRoute([RIDGE, VALLEY], { avoidedSectionIds: [RIDGE.id, 'other'] });

        expect(notice.action.options).toEqual({ avoidedSectionIds: ['other'] });
    });
});

describe('daylight', () => {
    it('offers a start time that removes the warning', () => {
        const [notice] = describeRoute([VALLEY], { startTime: '14:00' });

        expect(notice.title).toBe('Ends after sunset');
        expect(describeRoute([VALLEY], notice.action.options)).toEqual([]);
    });

    it('offers tomorrow once the latest start time has passed', () => {
        const nowMs = Date.parse('2027-01-08T13:30:00+01:00');

        const [notice] = describeRoute([VALLEY], { startTime: '14:00', nowMs });

        expect(notice.action).toEqual({
            label: 'Start tomorrow at 12:15',
            options: { tripDate: '2027-01-09', startTime: '12:15' },
        });
    });

    it('states the break allowance', () => {
        const [notice] = describeRoute([VALLEY], { startTime: '13:00' });

        expect(notice.message).toContain('With 20% added for breaks, you finish at 15:42');
    });

    it('names the huts of a route that cannot fit in the day', () => {
        const [notice] = describeRoute([
            createSection('a', 'Murowaniec', { timeForwardMin: 480 }),
            createSection('Murowaniec', 'b'),
        ]);

        expect(notice.message).toContain('Huts on the way: Murowaniec.');
    });

    it('reports enough daylight as a neutral margin', () => {
        const context = createContext([VALLEY]);
        const { steps } = computeTestRoute(context.network, ['a', 'b']);
        const schedule = computeDaySchedule(context.network, steps, '2027-01-08', '09:00');

        expect(describeDaylight(schedule, context)).toMatchObject({
            tone: 'neutral',
            title: 'Ends 4:18\u00a0h before sunset',
        });
    });
});
