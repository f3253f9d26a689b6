import { range, tickStep } from 'd3-array';

import { formatDistance } from '../format/quantities';
import type { Language } from '../language';
import { createBox } from '../map/box';
import type { Size } from '../map/camera';
import type { RouteTotals } from '../routing/types';
import { type ChartScale, projectDistance, projectElevation } from './chartScale';
import { type ChartText, measureChartText } from './chartText';

/** Keeps a level section from looking like a climb. */
const MIN_ELEVATION_SPAN_M = 100;

/** The share of the elevation span that is added under the lowest point. */
const BOTTOM_PADDING_RATIO = 0.12;

/** Distances are shown with one decimal of a kilometre. */
const MIN_DISTANCE_STEP_M = 100;

const MIN_ELEVATION_TICK_COUNT = 3.5;
const ELEVATION_TICK_SPACING_EM = 2.7;
/** A round step can be 0.63 times the requested one, and a label is up to 1.4 em high. */
const MIN_ELEVATION_TICK_SPACING_EM = 2.25;
const DISTANCE_TICK_SPACING_EM = 4.5;
const TICK_LABEL_GAP = 8;

export interface ChartOptions {
    size: Size;
    fontSize: number;
    /** The diameter of a marker on the line. The margins of the plot leave room for one. */
    markerSize: number;
    language: Language;
}

interface ChartTick {
    value: number;
    /** The pixel coordinate along the tick's axis. */
    position: number;
    label: ChartText;
}

export interface ChartAxes {
    scale: ChartScale;
    elevationTicks: ChartTick[];
    distanceTicks: ChartTick[];
}

/** Returns a round step at which the tick labels do not overlap. */
function chooseElevationStepM(scale: ChartScale, fontSize: number): number {
    const { plot, bottomElevationM, topElevationM } = scale;
    const plotHeightEm = (plot.bottom - plot.top) / fontSize;
    const preferredCount = Math.max(
        plotHeightEm / ELEVATION_TICK_SPACING_EM,
        MIN_ELEVATION_TICK_COUNT,
    );
    const tickCount = Math.min(preferredCount, plotHeightEm / MIN_ELEVATION_TICK_SPACING_EM);
    return tickStep(bottomElevationM, topElevationM, tickCount);
}

function createElevationTicks(scale: ChartScale, fontSize: number): ChartTick[] {
    const stepM = chooseElevationStepM(scale, fontSize);
    const firstTickM = Math.ceil(scale.bottomElevationM / stepM) * stepM;
    return range(firstTickM, scale.topElevationM + 1, stepM).map((value) => {
        const position = projectElevation(value, scale);
        const text = String(value);
        const { width, height } = measureChartText(text, fontSize);
        const box = createBox({ x: width / 2, y: position }, width, height);
        return { value, position, label: { text, box } };
    });
}

/** Round distances, and then the total distance, which alone carries the unit. */
function createDistanceTicks(scale: ChartScale, options: ChartOptions): ChartTick[] {
    const { size, fontSize, language } = options;
    const createTick = (value: number, text: string, isStrong: boolean): ChartTick => {
        const position = projectDistance(value, scale);
        const { width, height } = measureChartText(text, fontSize, isStrong);
        const x = Math.min(position, size.width - width / 2);
        const box = createBox({ x, y: size.height - height / 2 }, width, height);
        return { value, position, label: { text, box, isStrong } };
    };

    const { plot, totalDistanceM } = scale;
    const tickCount = (plot.right - plot.left) / (DISTANCE_TICK_SPACING_EM * fontSize);
    const stepM = Math.max(tickStep(0, totalDistanceM, tickCount), MIN_DISTANCE_STEP_M);
    const formatTick = (value: number): string =>
        value % 1000 === 0 ? String(value / 1000) : formatDistance(value, language).split(' ')[0];
    const lastTick = createTick(totalDistanceM, formatDistance(totalDistanceM, language), true);
    const roundTicks = range(0, totalDistanceM, stepM)
        .map((value) => createTick(value, formatTick(value), false))
        .filter(({ label }) => label.box.right + TICK_LABEL_GAP <= lastTick.label.box.left);
    return [...roundTicks, lastTick];
}

/** The plot ends at the highest point, under one row that is kept for its label. */
export function layOutChartAxes(totals: RouteTotals, options: ChartOptions): ChartAxes {
    const { size, fontSize, markerSize } = options;
    const labelSize = measureChartText('2000', fontSize);
    const markerMargin = markerSize / 2 + 2;
    const plot = {
        left: labelSize.width + markerMargin,
        top: labelSize.height + markerMargin,
        right: size.width - markerMargin,
        bottom: size.height - labelSize.height - markerMargin,
    };

    const spanM = Math.max(totals.altitudeDifferenceM, MIN_ELEVATION_SPAN_M);
    const paddingM = (spanM - totals.altitudeDifferenceM) / 2;
    const scale = {
        plot,
        totalDistanceM: totals.distanceM,
        bottomElevationM: totals.minElevationM - paddingM - BOTTOM_PADDING_RATIO * spanM,
        topElevationM: Math.ceil(totals.maxElevationM + paddingM),
    };
    return {
        scale,
        elevationTicks: createElevationTicks(scale, fontSize),
        distanceTicks: createDistanceTicks(scale, options),
    };
}
