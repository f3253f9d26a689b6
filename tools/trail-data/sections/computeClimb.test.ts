import * as fc from 'fast-check';

import { computeClimb } from './computeClimb';

describe('computeClimb', () => {
    it('ignores noise on level ground', () => {
        expect(computeClimb([1000, 1002, 999, 1002, 1000])).toEqual({ ascentM: 0, descentM: 0 });
    });

    it('counts a climb made of small steps', () => {
        expect(computeClimb([1000, 1002, 1004, 1003, 1006, 1008])).toEqual({
            ascentM: 8,
            descentM: 0,
        });
    });

    it('counts a dip between two tops in full', () => {
        expect(computeClimb([1000, 1050, 1100, 1070, 1120, 1110])).toEqual({
            ascentM: 150,
            descentM: 40,
        });
    });

    it('makes ascent minus descent equal the change in elevation', async () => {
        const profiles = fc.array(fc.integer({ min: 990, max: 1020 }), { minLength: 2 });
        const property = fc.property(profiles, (elevationsM) => {
            const { ascentM, descentM } = computeClimb(elevationsM);

            expect(ascentM - descentM).toBe(elevationsM.at(-1) - elevationsM[0]);
        });
        await fc.assert(property, { seed: 1 });
    });
});
