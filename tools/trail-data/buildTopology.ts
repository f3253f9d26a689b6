import { sort } from 'd3-array';

import type { TrailNetwork } from '../../src/domain/network/types';
import { assignPointIds, assignSectionIds } from './assignIds';
import { closeGaps, removeIslands, removeStubs, removeVariants } from './graph/repairGraph';
import { addRoadLinks, type RoadLinkRow } from './graph/roadLinks';
import { buildTrailGraph, type GraphNode } from './graph/trailGraph';
import { createOffTrailPoints, createTrailPoints } from './points/createPoints';
import { applyPointSearchRows } from './points/pointNames';
import type { IgnoredPlaceRow, PointTables } from './points/pointTables';
import { selectSites } from './points/selectSites';
import { addTrailsideNames } from './points/trailsideNames';
import { createRowError } from './readTable';
import { createSection, orientSection } from './sections/createSection';
import { collectSectionFacts, type SectionFacts } from './sections/sectionFacts';
import { traceSections } from './sections/traceSections';
import type { Place } from './sources/places';
import type { SourceData } from './sources/readSources';

export interface TopologyTables extends PointTables {
    roadLinks: RoadLinkRow[];
}

interface IdHistory {
    previousNetwork: TrailNetwork;
    shippedIds: readonly string[];
}

export interface Topology {
    network: TrailNetwork;
    facts: SectionFacts;
}

function buildRepairedGraph(sources: SourceData, tables: TopologyTables): GraphNode[] {
    const nodes = buildTrailGraph(sources.ways);
    removeStubs(nodes);
    closeGaps(nodes);
    removeVariants(nodes);
    addRoadLinks(nodes, sources.roads, tables.roadLinks);
    return removeIslands(nodes, tables.trailPoints);
}

function removeIgnoredPlaces(places: readonly Place[], rows: readonly IgnoredPlaceRow[]): Place[] {
    const unmatchedRow = rows.find((row) => !places.some(({ names }) => names.includes(row.name)));
    if (unmatchedRow) {
        throw createRowError(unmatchedRow, `name "${unmatchedRow.name}" matches no place`);
    }
    return places.filter(({ names }) => !rows.some((row) => names.includes(row.name)));
}

/** The first stage of the build: everything that needs the source directory. */
export function buildTopology(
    allSources: SourceData,
    tables: TopologyTables,
    { previousNetwork, shippedIds }: IdHistory,
): Topology {
    const places = removeIgnoredPlaces(allSources.places, tables.ignoredPlaces);
    const sources = { ...allSources, places };
    const nodes = buildRepairedGraph(sources, tables);
    const sites = selectSites(nodes, places, tables.trailPoints);
    const sitePlaces = new Set(sites.map(({ place }) => place));
    const unusedPlaces = places.filter((place) => !sitePlaces.has(place));

    // Trail points come first, so a site's index is also its point's index.
    const points = assignPointIds(
        [
            ...createTrailPoints(sites, sources),
            ...createOffTrailPoints(unusedPlaces, nodes, sources),
        ],
        previousNetwork.points,
        shippedIds,
    );
    const tracedSections = traceSections(sites.map(({ node }) => node)).map((traced) =>
        orientSection(traced, points),
    );
    const sections = assignSectionIds(
        tracedSections.map((traced) => createSection(traced, points, sources.sampleElevationM)),
        previousNetwork.sections,
        shippedIds,
    );
    const sectionEdges = sections.map(({ id }, index) => ({
        sectionId: id,
        edges: tracedSections[index].ownEdges,
    }));
    const searchablePoints = applyPointSearchRows(
        addTrailsideNames(points, tracedSections, unusedPlaces),
        tables.pointSearch,
    );
    return {
        network: {
            dataVersion: sources.extractDate,
            points: sort(searchablePoints, ({ id }) => id),
            sections: sort(sections, ({ id }) => id),
        },
        facts: collectSectionFacts(sort(sectionEdges, ({ sectionId }) => sectionId)),
    };
}
