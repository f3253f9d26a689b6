import { computeDaylight } from '../calendar/daylight';
import { computeArrivalMs, SUNSET_MARGIN_MS } from '../calendar/daySchedule';
import { getTatraDate } from '../calendar/tatraTime';
import { addDays } from '../calendar/tripDate';
import { getRoutePosition } from '../profile/routePosition';
import type { ComputedRoute, RouteStep, RouteTotals } from '../routing/types';

type Remainder = Pick<RouteTotals, 'timeMin' | 'isTimeEstimated' | 'distanceM'>;

export interface HikeGuidance {
    /** Ends at the next point. */
    currentStep: RouteStep;
    /** Undefined when the next point is the finish. */
    nextStep: RouteStep | undefined;
    toNextPoint: Remainder;
    toFinish: Remainder & { ascentM: number };
    /** True when the current step or a later one is seasonally closed. */
    isClosureAhead: boolean;
}

export interface ArrivalEstimate {
    /** Includes the break allowance. */
    arrivalMs: number;
    sunsetMs: number;
    status: 'beforeSunset' | 'nearSunset' | 'afterSunset';
}

export function computeGuidance(
    { steps, totals }: ComputedRoute,
    walkedDistanceM: number,
): HikeGuidance {
    const { stepIndex, distanceM, timeMin, ascentM } = getRoutePosition(steps, walkedDistanceM);
    const remainingSteps = steps.slice(stepIndex);
    const [currentStep] = remainingSteps;
    return {
        currentStep,
        nextStep: remainingSteps.at(1),
        isClosureAhead: remainingSteps.some((step) => step.isClosed),
        toNextPoint: {
            timeMin: Math.round(currentStep.startTimeMin + currentStep.timeMin - timeMin),
            isTimeEstimated: currentStep.isTimeEstimated,
            distanceM: currentStep.startDistanceM + currentStep.section.distanceM - distanceM,
        },
        toFinish: {
            timeMin: Math.round(totals.timeMin - timeMin),
            isTimeEstimated: remainingSteps.some((step) => step.isTimeEstimated),
            distanceM: totals.distanceM - distanceM,
            ascentM: totals.ascentM - ascentM,
        },
    };
}

export function estimateArrival(nowMs: number, remainingTimeMin: number): ArrivalEstimate {
    const arrivalMs = computeArrivalMs(nowMs, remainingTimeMin);
    const today = getTatraDate(nowMs);
    const isBeforeSunrise = arrivalMs < computeDaylight(today).sunriseMs;
    const { sunsetMs } = computeDaylight(isBeforeSunrise ? addDays(today, -1) : today);
    if (arrivalMs > sunsetMs) {
        return { arrivalMs, sunsetMs, status: 'afterSunset' };
    }
    const status = arrivalMs >= sunsetMs - SUNSET_MARGIN_MS ? 'nearSunset' : 'beforeSunset';
    return { arrivalMs, sunsetMs, status };
}
