import { createTerrainRow, createTrail } from '../../../test/fixtures/annotation';
import { parseTable } from '../readTable';
import { applyDifficulty } from './applyDifficulty';
import { difficultyOverrideSchema } from './tables';

const trail = createTrail([0, 1000], [1000, 1000], [2000, 1000], [3000, 1000]);
const terrain = trail.map((section) => createTerrainRow(section));

function parseOverrides(...lines) {
    const text = ['path,difficulty,has_chains,reason,source', ...lines].join('\n');
    return parseTable(text, 'overrides.csv', difficultyOverrideSchema);
}

describe('applyDifficulty', () => {
    it('overrides each section on the path and no other', () => {
        const overrides = parseOverrides('p2 > p0,5,yes,Exposed,guide');

        expect(applyDifficulty(trail, terrain, overrides)).toMatchObject([
            { difficulty: 5, hasChains: true },
            { difficulty: 5, hasChains: true },
            { difficulty: 1, hasChains: false },
        ]);
    });

    it('selects a parallel section by its id', () => {
        const sections = [trail[0], { ...trail[0], id: 'parallel' }];
        const overrides = parseOverrides('p0 > parallel > p1,3,no,Steep,guide');

        expect(applyDifficulty(sections, terrain, overrides)).toMatchObject([
            { difficulty: 1 },
            { difficulty: 3 },
        ]);
    });

    it('rejects two overrides of one section', () => {
        const overrides = parseOverrides('p0 > p2,3,no,Steep,guide', 'p1 > p3,2,no,Stony,guide');

        expect(() => applyDifficulty(trail, terrain, overrides)).toThrow(
            'overrides.csv:3: section "p1-p2" is already graded at overrides.csv:2',
        );
    });

    it('rejects chains below difficulty 4', () => {
        expect(() => parseOverrides('p0 > p1,3,yes,Chains,guide')).toThrow(
            'must be 4 or 5 when has_chains is yes',
        );
    });

    it('rejects a section that has no terrain row', () => {
        expect(() => applyDifficulty(trail, [], [])).toThrow('no row for section "p0-p1"');
    });
});
