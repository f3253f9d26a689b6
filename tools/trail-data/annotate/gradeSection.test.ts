import { createTerrainRow, createTrail } from '../../../test/fixtures/annotation';
import { gradeSection } from './gradeSection';

function gradeTrail(terrain, [startElevationM, endElevationM] = [1000, 1050]) {
    const [section] = createTrail([0, startElevationM], [1000, endElevationM]);
    return gradeSection(section, createTerrainRow(section, terrain));
}

describe('gradeSection', () => {
    it.each([
        [{ t1_m: 1000 }, 1],
        [{ t2_m: 300 }, 2],
        [{ t3_m: 100 }, 3],
        [{ t4_m: 30 }, 4],
        [{ t5_m: 100 }, 4],
        [{ t5_m: 200, t6_m: 100 }, 5],
    ])('grades the sac_scale lengths %j as %d', (terrain, expected) => {
        expect(gradeTrail(terrain).difficulty).toBe(expected);
    });

    it.each([
        [[1000, 1200], 2],
        [[1000, 1400], 3],
        [[1550, 1600], 2],
        [[2000, 2050], 3],
    ])('grades an untagged kilometre between the elevations %j as %d', (elevationsM, expected) => {
        expect(gradeTrail({ untagged_m: 1000 }, elevationsM).difficulty).toBe(expected);
    });

    it('grades a valley road 1 even when it is tagged T2', () => {
        expect(gradeTrail({ t2_m: 1000, road_m: 1000 }).difficulty).toBe(1);
    });

    it('does not lower a road that ends on demanding ground', () => {
        expect(gradeTrail({ t3_m: 150, road_m: 850 }).difficulty).toBe(3);
    });

    it('grades chained ground 4', () => {
        expect(gradeTrail({ t2_m: 1000, aided_m: 20 })).toEqual({ difficulty: 4, hasChains: true });
    });

    it('counts a short aid on demanding ground as chains', () => {
        expect(gradeTrail({ t3_m: 1000, aided_m: 3 }).hasChains).toBe(true);
    });

    it('ignores a short handrail on an ordinary path', () => {
        expect(gradeTrail({ t2_m: 1000, aided_m: 10 })).toEqual({
            difficulty: 2,
            hasChains: false,
        });
    });
});
