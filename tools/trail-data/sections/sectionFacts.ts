import type { TerrainRow } from '../annotate/tables';
import type { ClosureTables } from '../applyClosures';
import type { GraphEdge } from '../graph/trailGraph';
import type { WayAttributes } from '../sources/trailWays';
import { findMappedClosure, sumLengthM } from './sectionAttributes';

type TerrainFields = Omit<TerrainRow, 'location'>;

interface SectionEdges {
    sectionId: string;
    edges: GraphEdge[];
}

/** What OpenStreetMap says about each section. It is committed for builds with no source data. */
export interface SectionFacts {
    terrain: TerrainFields[];
    mappedClosures: ClosureTables['mappedClosures'];
}

function measureTerrain({ sectionId, edges }: SectionEdges): TerrainFields {
    const measureM = (isCounted: (way: WayAttributes) => boolean): number =>
        Math.round(sumLengthM(edges, isCounted));
    const measureGradeM = (grade: number): number => measureM((way) => way.sacGrade === grade);
    return {
        section_id: sectionId,
        untagged_m: measureGradeM(0),
        t1_m: measureGradeM(1),
        t2_m: measureGradeM(2),
        t3_m: measureGradeM(3),
        t4_m: measureGradeM(4),
        t5_m: measureGradeM(5),
        t6_m: measureGradeM(6),
        road_m: measureM((way) => way.isRoad),
        aided_m: measureM((way) => way.isAided),
    };
}

export function collectSectionFacts(sections: readonly SectionEdges[]): SectionFacts {
    return {
        terrain: sections.map(measureTerrain),
        mappedClosures: sections.flatMap(({ sectionId, edges }) => {
            const closure = findMappedClosure(edges);
            return closure ? { section_id: sectionId, ...closure } : [];
        }),
    };
}
