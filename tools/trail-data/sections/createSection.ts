import type { Point, Section } from '../../../src/domain/network/types';
import { computeFallbackTimeMin } from '../annotate/times/fallbackTime';
import type { Draft } from '../assignIds';
import type { ElevationSampler } from '../sources/elevationModel';
import { computeClimb } from './computeClimb';
import { findAllowedDirection, findMarkColors, sumLengthM } from './sectionAttributes';
import { createSectionGeometry } from './sectionGeometry';
import { reverseTracedSection, type TracedSection } from './traceSections';

/** A one-way section runs in its allowed direction, and any other runs uphill. */
export function orientSection(traced: TracedSection, sitePoints: readonly Point[]): TracedSection {
    const direction = findAllowedDirection(traced.ownEdges);
    const isUphill =
        sitePoints[traced.fromSiteIndex].elevationM <= sitePoints[traced.toSiteIndex].elevationM;
    const isOriented = direction === 'both' ? isUphill : direction === 'forward';
    return isOriented ? traced : reverseTracedSection(traced);
}

/** The closure, the grade and the published times are set later, from the committed tables. */
export function createSection(
    traced: TracedSection,
    sitePoints: readonly Point[],
    sampleElevationM: ElevationSampler,
): Draft<Section> {
    const [from, to] = [sitePoints[traced.fromSiteIndex], sitePoints[traced.toSiteIndex]];
    const geometry = createSectionGeometry(traced.edges, [from, to], sampleElevationM);
    const distanceM = Math.round(sumLengthM(traced.edges));
    const { ascentM, descentM } = computeClimb(geometry.map(([, , elevationM]) => elevationM));
    return {
        fromPointId: from.id,
        toPointId: to.id,
        ...findMarkColors(traced.ownEdges),
        distanceM,
        ascentM,
        descentM,
        timeForwardMin: computeFallbackTimeMin({ distanceM, ascentM, descentM }),
        timeBackwardMin: computeFallbackTimeMin({
            distanceM,
            ascentM: descentM,
            descentM: ascentM,
        }),
        timeForwardSource: 'estimated',
        timeBackwardSource: 'estimated',
        difficulty: 1,
        hasChains: false,
        isOneWay: findAllowedDirection(traced.ownEdges) !== 'both' || undefined,
        geometry,
    };
}
