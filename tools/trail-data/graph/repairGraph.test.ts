import {
    buildFixtureNetwork,
    createTrailPointRow,
    createWay,
} from '../../../test/fixtures/trailSources';

const MAIN_WAY = createWay('0,0 450,0 550,0 1000,0');

function getDistancesM(ways, trailPoints = []) {
    const { sections } = buildFixtureNetwork({ ways, trailPoints });
    return sections.map((section) => section.distanceM).sort((first, second) => first - second);
}

describe('graph repair', () => {
    it('connects a way that starts in the middle of another', () => {
        expect(getDistancesM([MAIN_WAY, createWay('450,0 450,300')])).toEqual([300, 450, 550]);
    });

    it('closes a 17 m gap between two ways', () => {
        expect(getDistancesM([createWay('0,0 600,0'), createWay('617,0 1000,0')])).toEqual([1000]);
    });

    it('does not connect a dead end to a cave that runs below it', () => {
        const cave = createWay('0,0 1000,0', { isOnGround: false });

        expect(
            getDistancesM([
                createWay('1000,0 1100,0'),
                cave,
                createWay('0,0 0,400 500,400 500,10'),
            ]),
        ).toEqual([2390]);
    });

    it('counts a segment that two ways repeat once', () => {
        expect(getDistancesM([MAIN_WAY, createWay('550,0 450,0')])).toEqual([1000]);
    });

    it('removes a stub of a few metres', () => {
        expect(getDistancesM([MAIN_WAY, createWay('450,0 450,8')])).toEqual([1000]);
    });

    it('removes a side passage of a cave', () => {
        expect(
            getDistancesM([MAIN_WAY, createWay('450,0 450,120', { isOnGround: false })]),
        ).toEqual([1000]);
    });

    it('keeps the shorter of two variants of one trail', () => {
        expect(getDistancesM([MAIN_WAY, createWay('450,0 500,40 550,0')])).toEqual([1000]);
    });

    it('keeps a short variant that has another marking', () => {
        const blueVariant = createWay('450,0 500,40 550,0', { colors: ['blue'] });

        expect(getDistancesM([MAIN_WAY, blueVariant])).toEqual([100, 128, 450, 450]);
    });

    it('removes an island', () => {
        expect(getDistancesM([MAIN_WAY, createWay('0,900 400,900')])).toEqual([1000]);
    });

    it('keeps an island that has a row in trail-points.csv', () => {
        const row = createTrailPointRow('Lift top', 'pass', [0, 900]);

        expect(getDistancesM([MAIN_WAY, createWay('0,900 400,900')], [row])).toEqual([400, 1000]);
    });
});
