import type { Section } from '../network/types';
import { sliceTraversal } from '../profile/sliceTraversal';
import type { RouteStep } from '../routing/types';
import { ROUTE_COLORS } from './mapColors';
import type { LineStyle, MapLine, MapLineLayer } from './mapContent';
import { mergeSections } from './mergeSections';
import type { ZoomBand } from './zoomBands';

const CASING_EXTRA_WIDTH = 3.4;
/** Dashes as wide as the route would leave a chequered line, so they run along its centre. */
const CLOSURE_DASHES = { width: 2.4, dashPattern: [6, 4] } as const;

interface RoutePalette {
    line: string;
    casing: string;
    closure: string;
}

const WALKED_PALETTE = {
    line: ROUTE_COLORS.walkedLine,
    casing: ROUTE_COLORS.walkedCasing,
    closure: ROUTE_COLORS.walkedCasing,
};

/** A section that is walked twice is drawn once: two dashed lines would fill each other's gaps. */
function createLines(steps: readonly RouteStep[], band: ZoomBand, style: LineStyle): MapLine[] {
    const sections = [...new Set<Section>(steps.map((step) => step.section))];
    const maxRetraceCount = style.dashPattern ? 0 : sections.length;
    return mergeSections(sections, band, maxRetraceCount).map((vertices) => ({
        vertices,
        ...style,
    }));
}

function createCasedLayer(
    name: string,
    steps: readonly RouteStep[],
    band: ZoomBand,
    { line: color, casing, closure }: RoutePalette,
): MapLineLayer {
    const width = band.routeWidth;
    const closedSteps = steps.filter((step) => step.isClosed);
    const stepKeys = steps.map(({ section, isForward, isClosed }) =>
        [section.id, section.distanceM, isForward, isClosed].join(':'),
    );
    return {
        id: `${name}:${band.name}:${stepKeys}`,
        lines: [
            ...createLines(steps, band, { color: casing, width: width + CASING_EXTRA_WIDTH }),
            ...createLines(steps, band, { color, width }),
            ...createLines(closedSteps, band, { color: closure, ...CLOSURE_DASHES }),
        ],
    };
}

export function createRouteLayer(steps: readonly RouteStep[], band: ZoomBand): MapLineLayer {
    return createCasedLayer('route', steps, band, ROUTE_COLORS);
}

/**
 * Splits the route's sections at the step being walked. A section that is walked twice counts
 * as its pass nearest to `currentStepIndex`, so on an out-and-back route the trail behind the
 * hiker is walked and the trail ahead is not, on the way out and on the way back.
 */
export function splitStepsByProgress(
    steps: readonly RouteStep[],
    currentStepIndex: number,
): { walkedSteps: RouteStep[]; upcomingSteps: RouteStep[] } {
    const nearestIndexes = new Map<string, number>();
    steps.forEach(({ section }, index) => {
        const nearestIndex = nearestIndexes.get(section.id) ?? index;
        if (Math.abs(index - currentStepIndex) <= Math.abs(nearestIndex - currentStepIndex)) {
            nearestIndexes.set(section.id, index);
        }
    });
    const indexes = [...nearestIndexes.values()];
    return {
        walkedSteps: indexes
            .filter((index) => index < currentStepIndex)
            .map((index) => steps[index]),
        upcomingSteps: indexes
            .filter((index) => index >= currentStepIndex)
            .map((index) => steps[index]),
    };
}

/** Greys the sections before the one being walked. */
export function createWalkedLayer(
    steps: readonly RouteStep[],
    currentStepIndex: number,
    band: ZoomBand,
): MapLineLayer {
    const { walkedSteps } = splitStepsByProgress(steps, currentStepIndex);
    return createCasedLayer('walked', walkedSteps, band, WALKED_PALETTE);
}

/** Greys `step` up to `walkedDistanceM`, which is counted from the start of the route. */
export function createWalkedStepLayer(
    step: RouteStep,
    walkedDistanceM: number,
    band: ZoomBand,
): MapLineLayer {
    const lengthM = Math.min(walkedDistanceM - step.startDistanceM, step.section.distanceM);
    const walkedSteps = lengthM >= 1 ? [{ ...step, ...sliceTraversal(step, 0, lengthM) }] : [];
    return createCasedLayer('walkedStep', walkedSteps, band, WALKED_PALETTE);
}
