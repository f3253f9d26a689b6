import { range, sort } from 'd3-array';

import { type PixelPoint, TILE_SIZE_PX } from '../../../src/domain/geo/webMercator';
import { getTileOffset, type Metatile } from '../metatile';
import { getPixelValue, type Raster } from '../raster/raster';
import type { ContourLine } from './contourLines';

export const LABEL_WIDTH_PX = 30;
export const LABEL_HEIGHT_PX = 10;

/** A label lies inside one tile, so neither a metatile edge nor a missing tile cuts it. */
const TILE_INSET_PX = 24;

const MIN_SPACING_PX = 90;
const MIN_SAME_ELEVATION_SPACING_PX = 300;
const MAX_DEVIATION_PX = 1.5;
const CANDIDATE_VERTEX_STEP = 4;

/** A vertical label costs as much as one whose contour deviates this far from straight. */
const ROTATION_PENALTY_PX = 1;

export interface ContourLabel {
    elevationM: number;
    center: PixelPoint;
    /** Clockwise, from -π/2 to π/2, so that the text is never upside down. */
    angleRad: number;
}

interface Candidate extends ContourLabel {
    /** The greatest distance of the contour from the label's axis. */
    deviationPx: number;
}

function computeDistancePx(from: PixelPoint, to: PixelPoint): number {
    return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the position at `alongPx` along the label's axis and `acrossPx` below it. */
export function offsetFromLabel(
    { center, angleRad }: ContourLabel,
    alongPx: number,
    acrossPx: number,
): PixelPoint {
    return {
        x: center.x + alongPx * Math.cos(angleRad) - acrossPx * Math.sin(angleRad),
        y: center.y + alongPx * Math.sin(angleRad) + acrossPx * Math.cos(angleRad),
    };
}

/** Returns null when the path after `startIndex` is shorter than a label. */
function createCandidate({ elevationM, path }: ContourLine, startIndex: number): Candidate | null {
    const start = path[startIndex];
    let endIndex = startIndex;
    while (computeDistancePx(start, path[endIndex]) < LABEL_WIDTH_PX) {
        endIndex++;
        if (endIndex === path.length) {
            return null;
        }
    }
    const end = path[endIndex];
    const angleRad = Math.atan((end.y - start.y) / (end.x - start.x));
    const deviationsPx = path
        .slice(startIndex, endIndex)
        .map(({ x, y }) => (y - start.y) * Math.cos(angleRad) - (x - start.x) * Math.sin(angleRad));
    return {
        elevationM,
        center: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
        angleRad,
        deviationPx: Math.max(...deviationsPx.map(Math.abs)),
    };
}

function listCandidates(line: ContourLine): Candidate[] {
    return range(0, line.path.length, CANDIDATE_VERTEX_STEP)
        .flatMap((startIndex) => createCandidate(line, startIndex) ?? [])
        .filter((candidate) => candidate.deviationPx <= MAX_DEVIATION_PX);
}

function computeCost({ deviationPx, angleRad }: Candidate): number {
    return deviationPx + ROTATION_PENALTY_PX * Math.abs(Math.sin(angleRad));
}

function isInsideTile({ center }: ContourLabel, metatile: Metatile): boolean {
    return metatile.tiles.some((tile) => {
        const offset = getTileOffset(tile, metatile);
        return [center.x - offset.x, center.y - offset.y].every(
            (coordinate) =>
                coordinate >= TILE_INSET_PX && coordinate <= TILE_SIZE_PX - TILE_INSET_PX,
        );
    });
}

function isTooClose(first: ContourLabel, second: ContourLabel): boolean {
    const minSpacingPx =
        first.elevationM === second.elevationM ? MIN_SAME_ELEVATION_SPACING_PX : MIN_SPACING_PX;
    return computeDistancePx(first.center, second.center) < minSpacingPx;
}

function isBlocked(label: ContourLabel, blocked: Raster): boolean {
    return range(-LABEL_WIDTH_PX / 2, LABEL_WIDTH_PX / 2 + 1).some((alongPx) =>
        range(-LABEL_HEIGHT_PX / 2, LABEL_HEIGHT_PX / 2 + 1).some((acrossPx) => {
            const { x, y } = offsetFromLabel(label, alongPx, acrossPx);
            return getPixelValue(blocked, x, y) > 0;
        }),
    );
}

/** Greedily labels the straightest stretches of `lines`, away from nonzero pixels of `blocked`. */
export function placeContourLabels(
    lines: ContourLine[],
    metatile: Metatile,
    blocked: Raster,
): ContourLabel[] {
    const labels: ContourLabel[] = [];
    for (const candidate of sort(lines.flatMap(listCandidates), computeCost)) {
        if (
            !labels.some((label) => isTooClose(label, candidate)) &&
            isInsideTile(candidate, metatile) &&
            !isBlocked(candidate, blocked)
        ) {
            labels.push(candidate);
        }
    }
    return labels;
}
