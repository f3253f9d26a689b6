import type { Section } from '../../../src/domain/network/types';
import { createRowError } from '../readTable';
import { type Grade, gradeSection } from './gradeSection';
import { resolvePointPath } from './resolvePointPath';
import { createSegmentGraph } from './segmentGraph';
import type { DifficultyOverrideRow, TerrainRow } from './tables';

function indexOverrides(
    sections: readonly Section[],
    overrides: readonly DifficultyOverrideRow[],
): Map<string, DifficultyOverrideRow> {
    const graph = createSegmentGraph(sections);
    const overridesBySectionId = new Map<string, DifficultyOverrideRow>();
    for (const row of overrides) {
        for (const { segment } of resolvePointPath(graph, row)) {
            const previousRow = overridesBySectionId.get(segment.section.id);
            if (previousRow) {
                throw createRowError(
                    row,
                    `section "${segment.section.id}" is already graded at ${previousRow.location}`,
                );
            }
            overridesBySectionId.set(segment.section.id, row);
        }
    }
    return overridesBySectionId;
}

/** Replaces `difficulty` and `hasChains` of every section. An override replaces the rule. */
export function applyDifficulty(
    sections: readonly Section[],
    terrainRows: readonly TerrainRow[],
    overrides: readonly DifficultyOverrideRow[],
): Section[] {
    const terrainBySectionId = new Map(terrainRows.map((row) => [row.section_id, row]));
    const overridesBySectionId = indexOverrides(sections, overrides);

    function getGrade(section: Section): Grade {
        const override = overridesBySectionId.get(section.id);
        if (override) {
            return { difficulty: override.difficulty, hasChains: override.has_chains };
        }
        const terrain = terrainBySectionId.get(section.id);
        if (!terrain) {
            throw new Error(`section-terrain.csv has no row for section "${section.id}"`);
        }
        return gradeSection(section, terrain);
    }

    return sections.map((section) => ({ ...section, ...getGrade(section) }));
}
