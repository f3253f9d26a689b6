import { group } from 'd3-array';

import type { Vertex } from '../geo/geometry';
import { getSectionColors } from '../network/traversal';
import type { Section, SectionColor, TrailNetwork } from '../network/types';
import { isSectionClosed } from '../network/closure';
import { offsetVertices, simplifyVertices } from './lineGeometry';
import { TRAIL_MARK_COLORS } from './mapColors';
import type { MapLine, MapLineLayer } from './mapContent';
import { mergeSections } from './mergeSections';
import { CLOSE_BAND, type ZoomBand } from './zoomBands';

const YELLOW_CASING_COLOR = '#7A5C00';
const YELLOW_CASING_WIDTH_RATIO = 1.35;
const HALO_COLOR = '#FFFFFF';
const HALO_WIDTH_RATIO = 2.1;
const MAX_RETRACE_COUNT = 8;
const UNMARKED_WIDTH_RATIO = 0.65;
const SELECTION_CASING_COLOR = '#264653';
/** The library has no offset in points. This is one line width at zoom 14.5. */
const LANE_WIDTH_M = 11;

interface TrailPath {
    vertices: readonly Vertex[];
    markColor: SectionColor;
    isClosed: boolean;
}

function createTrailLine({ vertices, markColor, isClosed }: TrailPath, band: ZoomBand): MapLine {
    return {
        vertices,
        color: TRAIL_MARK_COLORS[markColor],
        width: band.trailWidth * (markColor === 'none' ? UNMARKED_WIDTH_RATIO : 1),
        dashPattern: isClosed ? band.dashPattern : undefined,
    };
}

function createTrailPaths(
    sections: readonly Section[],
    tripDate: string,
    band: ZoomBand,
): TrailPath[] {
    const sectionsByStyle = group(
        sections,
        (section) => `${section.markColor}:${isSectionClosed(section, tripDate)}`,
    );
    return [...sectionsByStyle.values()].flatMap((styleSections) => {
        const { markColor } = styleSections[0];
        const isClosed = isSectionClosed(styleSections[0], tripDate);
        const lines = mergeSections(styleSections, band, isClosed ? 0 : MAX_RETRACE_COUNT);
        return lines.map((vertices) => ({ vertices, markColor, isClosed }));
    });
}

/** Dates on which the same closures apply have the same key. */
function getClosureKey(network: TrailNetwork, tripDate: string): string {
    const periods = network.sections
        .filter((section) => isSectionClosed(section, tripDate))
        .map(({ seasonalClosure }) => `${seasonalClosure?.from}..${seasonalClosure?.to}`);
    return [...new Set(periods)].join();
}

/** Draws each section in its first marking colour. */
export function createTrailLayer(
    network: TrailNetwork,
    tripDate: string,
    band: ZoomBand,
): MapLineLayer {
    return {
        id: `trails:${band.name}:${getClosureKey(network, tripDate)}`,
        lines: createTrailPaths(network.sections, tripDate, band).map((path) =>
            createTrailLine(path, band),
        ),
    };
}

/** A dark line under the yellow trails, which keeps them legible on a light background. */
export function createYellowCasingLayer(
    network: TrailNetwork,
    tripDate: string,
    band: ZoomBand,
): MapLineLayer {
    const sections = network.sections.filter((section) => section.markColor === 'yellow');
    return {
        id: `casing:${band.name}:${getClosureKey(network, tripDate)}`,
        lines: createTrailPaths(sections, tripDate, band).map((path) => ({
            ...createTrailLine(path, band),
            color: YELLOW_CASING_COLOR,
            width: band.trailWidth * YELLOW_CASING_WIDTH_RATIO,
        })),
    };
}

/** A white line under every trail, which keeps dark markings legible on satellite images. */
export function createTrailHaloLayer(network: TrailNetwork, band: ZoomBand): MapLineLayer {
    const width = band.trailWidth * HALO_WIDTH_RATIO;
    return {
        id: `halo:${band.name}`,
        lines: mergeSections(network.sections, band, MAX_RETRACE_COUNT).map((vertices) => ({
            vertices,
            color: HALO_COLOR,
            width,
        })),
    };
}

/** Further markings alternate between the two sides of the path: 1, -1, 2, -2. */
function getLaneNumber(extraColorIndex: number): number {
    return (Math.floor(extraColorIndex / 2) + 1) * (extraColorIndex % 2 === 0 ? 1 : -1);
}

/** Draws the further markings of shared paths beside the lines of `createTrailLayer`. */
export function createSharedMarkLayer(network: TrailNetwork, tripDate: string): MapLineLayer {
    const sectionsByStyle = group(
        network.sections.filter((section) => section.extraMarkColors?.length),
        (section) => `${getSectionColors(section)}:${isSectionClosed(section, tripDate)}`,
    );
    const paths = [...sectionsByStyle.values()].flatMap((sections) => {
        const extraColors = getSectionColors(sections[0]).slice(1);
        const isClosed = isSectionClosed(sections[0], tripDate);
        return mergeSections(sections, CLOSE_BAND).flatMap((vertices) => {
            const centerLine = simplifyVertices(vertices, LANE_WIDTH_M);
            return extraColors.map((markColor, index) => ({
                vertices: offsetVertices(centerLine, getLaneNumber(index) * LANE_WIDTH_M),
                markColor,
                isClosed,
            }));
        });
    });
    return {
        id: `shared:${getClosureKey(network, tripDate)}`,
        lines: paths.map((path) => createTrailLine(path, CLOSE_BAND)),
    };
}

/** Draws the section again, thicker, inside a white band with a dark edge. */
export function createSelectedSectionLayer(
    section: Section,
    tripDate: string,
    band: ZoomBand,
): MapLineLayer {
    const [vertices] = mergeSections([section], band);
    const isClosed = isSectionClosed(section, tripDate);
    const line = createTrailLine({ vertices, markColor: section.markColor, isClosed }, band);
    return {
        id: `selection:${band.name}:${section.id}:${isClosed}`,
        lines: [
            { vertices, color: SELECTION_CASING_COLOR, width: band.trailWidth + 9 },
            { vertices, color: HALO_COLOR, width: band.trailWidth + 6.5 },
            { ...line, width: band.trailWidth + 1.5 },
        ],
    };
}
