import { CLASSIC_HIKES, CLASSIC_IDS } from '../../src/domain/ideas/classicHikes';
import { listClassicIdeas } from '../../src/domain/ideas/classicIdeas';
import { getIdeaStatus } from '../../src/domain/ideas/ideaStatus';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { classics } from '../../src/i18n/en';
import { getSectionIds, JANUARY_OPTIONS, JULY_OPTIONS } from '../fixtures/routing';

const network = loadBundledNetwork();

function indexIdeas(tripDate: string) {
    const ideas = listClassicIdeas(network, tripDate, 100);
    return Object.fromEntries(ideas.map((idea) => [idea.classicId, idea]));
}

const julyIdeas = indexIdeas(JULY_OPTIONS.tripDate);
const januaryIdeas = indexIdeas(JANUARY_OPTIONS.tripDate);

describe.each(CLASSIC_IDS)('classic hike %s', (classicId) => {
    it('has an open route through its destination in July', () => {
        const { route, destination, closedSections } = julyIdeas[classicId];
        expect(route.pointIds).toContain(destination.id);
        expect(closedSections).toEqual([]);
    });

    it('follows the same sections in January', () => {
        expect(getSectionIds(januaryIdeas[classicId].route.steps)).toEqual(
            getSectionIds(julyIdeas[classicId].route.steps),
        );
    });
});

describe('classic hikes', () => {
    it('each have a catalogue entry', () => {
        expect(Object.keys(classics)).toEqual(CLASSIC_IDS);
    });

    it('count as closed when a closure would divert them', () => {
        expect(januaryIdeas.piecStawow.closedSections).not.toEqual([]);
    });

    it('are planned for the first open date while closed', () => {
        expect(januaryIdeas.krivan.options.tripDate).toBe('2027-06-01');
    });

    it.each(['orlaPerc', 'rysyPoland', 'czerwoneWierchy'])(
        'count %s, which has no closure, as mountaineering in January',
        (classicId) => {
            expect(getIdeaStatus(januaryIdeas[classicId])).toBe('winterMountaineering');
        },
    );

    it('start with low-level walks and end with closed ones in January', () => {
        const statuses = Object.values(januaryIdeas).map(getIdeaStatus);
        expect(statuses.filter((status, index) => status !== statuses[index - 1])).toEqual([
            'open',
            'winterHazard',
            'winterMountaineering',
            'closed',
        ]);
    });

    it('have no family walk above difficulty 2', () => {
        const familyIds = CLASSIC_IDS.filter((id) => CLASSIC_HIKES[id].category === 'valleys');
        expect(familyIds.filter((id) => julyIdeas[id].route.totals.difficulty > 2)).toEqual([]);
    });
});
