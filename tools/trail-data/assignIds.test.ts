import { createPoint, createSection } from '../../test/fixtures/network';
import { buildFixtureNetwork, createWay, getPosition } from '../../test/fixtures/trailSources';
import { assignPointIds, assignSectionIds, createSlug } from './assignIds';

const removeId = ({ id, ...draft }) => draft;
const getIds = (records) => records.map(({ id }) => id);
const createPeak = (id, name, eastM, importanceScore = 10) =>
    createPoint(id, { ...getPosition([eastM, 0]), name, type: 'peak', importanceScore });

describe('createSlug', () => {
    it('folds Polish and Slovak letters and punctuation', () => {
        expect(createSlug('Przełęcz Ľadová, zastávka')).toBe('przelecz-ladova-zastavka');
    });
});

describe('assignPointIds', () => {
    const assignIds = (points, previous = [], shippedIds = []) =>
        getIds(assignPointIds(points.map(removeId), previous, shippedIds));

    it('gives the bare slug to the most important point with a name', () => {
        const points = [
            createPeak('', 'Kopa', 0, 20),
            createPeak('', 'Kopa', 5000, 60),
            createPeak('', 'Kopa', 9000, 10),
        ];

        expect(assignIds(points)).toEqual(['kopa-peak', 'kopa', 'kopa-peak-2']);
    });

    it('keeps the id of a point that moved, when a more important one gets its name', () => {
        const points = [createPeak('', 'Kopa', 100, 20), createPeak('', 'Kopa', 5000, 60)];

        expect(assignIds(points, [createPeak('kopa', 'Kopa', 0)])).toEqual(['kopa', 'kopa-peak']);
    });

    it('keeps the id of a renamed point', () => {
        expect(
            assignIds([createPeak('', 'Veľká kopa', 10)], [createPeak('kopa', 'Kopa', 0)]),
        ).toEqual(['kopa']);
    });

    it('does not reuse the id of a removed point', () => {
        expect(assignIds([createPeak('', 'Kopa', 0)], [], ['kopa'])).toEqual(['kopa-peak']);
    });
});

describe('assignSectionIds', () => {
    const assignIds = (sections, previous = []) =>
        getIds(assignSectionIds(sections.map(removeId), previous, []));
    const red = createSection('a', 'b', { id: 'a--b' });
    const blue = createSection('a', 'b', { id: 'a--b--blue', markColor: 'blue' });

    it('distinguishes parallel sections by their marking', () => {
        expect(assignIds([red, blue])).toEqual(['a--b', 'a--b--blue']);
    });

    it('keeps the ids of parallel sections whose order changes', () => {
        expect(assignIds([blue, red], [red, blue])).toEqual(['a--b--blue', 'a--b']);
    });

    it('keeps the id of a section whose direction changes', () => {
        expect(assignIds([createSection('b', 'a')], [red])).toEqual(['a--b']);
    });
});

describe('a rebuild from newer data', () => {
    it('keeps every id when a way is redrawn, reversed and split', () => {
        const previousNetwork = buildFixtureNetwork({ ways: [createWay('0,0 1000,0')] });

        const network = buildFixtureNetwork({
            ways: [createWay('1010,5 600,20'), createWay('600,20 -8,3')],
            previousNetwork,
        });

        expect(getIds([...network.points, ...network.sections])).toEqual([
            'east',
            'west',
            'west--east',
        ]);
    });
});
