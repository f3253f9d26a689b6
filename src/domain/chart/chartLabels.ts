import { bisector, groups, min, sort } from 'd3-array';

import { formatElevation } from '../format/quantities';
import type { PixelPoint } from '../geo/webMercator';
import { clamp } from '../interpolation';
import { areBoxesOverlapping, type Box, expandBox } from '../map/box';
import { getPointName } from '../network/pointName';
import type { PointType } from '../network/types';
import type { ChartOptions } from './chartAxes';
import type { ChartMarker, PlottedPoint } from './chartMarkers';
import type { ProfilePoint } from './chartScale';
import { type ChartText, measureChartText } from './chartText';

/** In order of priority. */
const LABELED_POINT_TYPES: readonly PointType[] = ['peak', 'pass', 'hut', 'lake'];

const MAX_LABEL_COUNT = 6;
const MAX_CANDIDATE_COUNT = 24;
const MAX_LEADER_LENGTH = 48;
const LABEL_GAP = 2;

/** The fraction of a label's width that lies left of its point, in order of preference. */
const ALIGNMENTS = [0.5, 0.9, 0.1];

export interface ChartLabel extends ChartText {
    /** The point on the line that a vertical leader connects to `box`. */
    anchor: PixelPoint;
}

export interface LabelContext extends ChartOptions {
    plot: Box;
    line: readonly PixelPoint[];
    markers: readonly ChartMarker[];
}

const xBisector = bisector((point: PixelPoint) => point.x);

/** Returns the top of the line and of the markers between `left` and `right`. */
function findContentTop(left: number, right: number, context: LabelContext): number {
    const { line, markers, markerSize, plot } = context;
    const startIndex = Math.max(xBisector.left(line, left) - 1, 0);
    const linePart = line.slice(startIndex, xBisector.right(line, right) + 1);
    const lineTop = (min(linePart, ({ y }) => y) ?? plot.bottom) - markerSize / 4;
    const markerTops = markers
        .filter(({ box }) => box.right > left && box.left < right)
        .map(({ box }) => box.top);
    return Math.min(lineTop, ...markerTops);
}

function createLabelCandidates(
    content: Omit<ChartLabel, 'box'>,
    context: LabelContext,
): ChartLabel[] {
    const { width, height } = measureChartText(content.text, context.fontSize, content.isStrong);
    const minLeft = context.plot.left - context.markerSize / 4;
    const maxLeft = context.size.width - width;
    if (maxLeft < minLeft) {
        return [];
    }
    return ALIGNMENTS.map((alignment) => {
        const left = clamp(content.anchor.x - alignment * width, minLeft, maxLeft);
        const bottom = findContentTop(left, left + width, context) - LABEL_GAP;
        return { ...content, box: { left, top: bottom - height, right: left + width, bottom } };
    });
}

function getLeaderBox({ anchor, box }: ChartLabel): Box {
    return { left: anchor.x, top: box.bottom, right: anchor.x, bottom: anchor.y };
}

function areLabelsColliding(first: ChartLabel, second: ChartLabel): boolean {
    const firstBox = expandBox(first.box, 2 * LABEL_GAP);
    return (
        areBoxesOverlapping(firstBox, second.box) ||
        areBoxesOverlapping(firstBox, getLeaderBox(second)) ||
        areBoxesOverlapping(expandBox(second.box, 2 * LABEL_GAP), getLeaderBox(first))
    );
}

/** Returns the first visit to each point of `LABELED_POINT_TYPES`, the most important first. */
function rankPoints(points: readonly PlottedPoint[]): PlottedPoint[] {
    const firstVisits = groups(points, ({ point }) => point.id).map(([, visits]) => visits[0]);
    return sort(
        firstVisits.filter(({ point }) => LABELED_POINT_TYPES.includes(point.type)),
        ({ point }) => LABELED_POINT_TYPES.indexOf(point.type),
        ({ waypointNumber }) => (waypointNumber === undefined ? 1 : 0),
        ({ point }) => -point.importanceScore,
    ).slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * The first label gives the elevation of `highest`, with its name when that fits. The others name
 * points where they overlap neither the line, a marker nor another label.
 */
export function placeChartLabels(
    highest: PixelPoint & ProfilePoint,
    points: readonly PlottedPoint[],
    context: LabelContext,
): ChartLabel[] {
    const highestPoint = points.find(({ distanceM }) => distanceM === highest.distanceM)?.point;
    const elevation = formatElevation(highest.elevationM);
    const highestTexts = highestPoint?.name
        ? [`${getPointName(highestPoint, context.language)} ${elevation}`, elevation]
        : [elevation];
    const labels = highestTexts
        .flatMap((text) =>
            createLabelCandidates({ text, anchor: highest, isStrong: true }, context),
        )
        .slice(0, 1);

    for (const anchor of rankPoints(points.filter(({ point }) => point !== highestPoint))) {
        const text = getPointName(anchor.point, context.language);
        const label = createLabelCandidates({ text, anchor }, context).find(
            (candidate) =>
                anchor.y - candidate.box.bottom <= MAX_LEADER_LENGTH &&
                labels.every((placed) => !areLabelsColliding(candidate, placed)),
        );
        if (label && labels.length < MAX_LABEL_COUNT) {
            labels.push(label);
        }
    }
    return labels;
}
