import { cross, max, range, sum } from 'd3-array';

import { projectToPixels } from '../../src/domain/geo/webMercator';
import { areBoxesOverlapping, createBox } from '../../src/domain/map/box';
import { MAX_ZOOM } from '../../src/domain/map/camera';
import { fitOpeningCamera } from '../../src/domain/map/cameraFit';
import { findPressedFeature, getLabelBox } from '../../src/domain/map/hitTest';
import type { MapMarkers } from '../../src/domain/map/mapContent';
import { computeMarkers } from '../../src/domain/map/markers';
import {
    createRouteLayer,
    createWalkedLayer,
    createWalkedStepLayer,
} from '../../src/domain/map/routeLayers';
import { SYMBOLS } from '../../src/domain/map/symbols';
import {
    createSelectedSectionLayer,
    createSharedMarkLayer,
    createTrailHaloLayer,
    createTrailLayer,
    createYellowCasingLayer,
} from '../../src/domain/map/trailLayers';
import { CLOSE_BAND } from '../../src/domain/map/zoomBands';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { isTrailPoint } from '../../src/domain/network/traversal';
import { createViewport, PHONE_SIZE } from '../fixtures/map';
import { computeTestRoute, JANUARY_OPTIONS, JULY_OPTIONS } from '../fixtures/routing';

const LARGE_PHONE_SIZE = { width: 440, height: 956 };
const ZOOMS = [9, 10, 11, 11.25, 12, 13, 13.25, 14, 15, 16.5];
const WAYPOINT_IDS = [
    'kuznice',
    'giewont',
    'zawrat',
    'morskie-oko',
    'rysy',
    'strbske-pleso',
    'krivan',
];
const STYLE = { language: 'pl', background: 'relief' } as const;

const network = loadBundledNetwork();

function findOverlappedLabelIds({ labels, symbols, badges }: MapMarkers, zoom: number) {
    const boxes = [
        ...labels.map((label) => getLabelBox(label, zoom)),
        ...badges.map((badge) =>
            createBox(projectToPixels(badge.position, zoom), badge.width, badge.height),
        ),
        ...symbols.map((symbol) =>
            createBox(projectToPixels(symbol.position, zoom), SYMBOLS[symbol.name].size),
        ),
    ];
    return labels
        .filter((_, index) =>
            boxes.slice(index + 1).some((box) => areBoxesOverlapping(box, boxes[index])),
        )
        .map((label) => label.id);
}

describe('a sweep of viewports over the bundled network', () => {
    const routeSteps = computeTestRoute(network, WAYPOINT_IDS).steps;
    const centers = cross(range(49.12, 49.31, 0.035), range(19.62, 20.35, 0.05), (lat, lon) => ({
        lat,
        lon,
    }));
    const results = cross(centers, ZOOMS, (center, zoom) => {
        const viewport = createViewport(center, zoom, LARGE_PHONE_SIZE);
        return {
            zoom,
            ...computeMarkers(network, {
                ...STYLE,
                viewport,
                routeSteps,
                waypointIds: WAYPOINT_IDS,
            }),
        };
    });

    it('has at most 120 markers of all kinds, with the location dot', () => {
        expect(
            max(
                results,
                ({ symbols, labels, badges }) => symbols.length + labels.length + badges.length + 1,
            ),
        ).toBeLessThanOrEqual(120);
    });

    it('has at most 40 text markers', () => {
        expect(
            max(results, ({ labels, badges }) => labels.length + badges.length),
        ).toBeLessThanOrEqual(40);
    });

    it('has no label that overlaps a label, a symbol or a badge', () => {
        expect(results.flatMap((result) => findOverlappedLabelIds(result, result.zoom))).toEqual(
            [],
        );
    });

    it('gives each marker of a viewport its own id', () => {
        const duplicateIds = results.flatMap(({ symbols, labels, badges }) => {
            const ids = [...symbols, ...labels, ...badges].map((marker) => marker.id);
            return ids.filter((id, index) => ids.indexOf(id) !== index);
        });

        expect(duplicateIds).toEqual([]);
    });
});

describe('the map of the bundled network', () => {
    it.each([JANUARY_OPTIONS, JULY_OPTIONS])(
        'has at most 400 lines with every layer on $tripDate',
        ({ tripDate }) => {
            const { steps } = computeTestRoute(network, WAYPOINT_IDS, { tripDate });
            const alternativeUnderlays = [
                createTrailHaloLayer(network, CLOSE_BAND),
                createYellowCasingLayer(network, tripDate, CLOSE_BAND),
            ];
            const layers = [
                createTrailLayer(network, tripDate, CLOSE_BAND),
                createSharedMarkLayer(network, tripDate),
                createRouteLayer(steps, CLOSE_BAND),
                createWalkedLayer(steps, steps.length - 1, CLOSE_BAND),
                createWalkedStepLayer(steps[0], 10, CLOSE_BAND),
                createSelectedSectionLayer(steps[0].section, tripDate, CLOSE_BAND),
            ];

            for (const underlay of alternativeUnderlays) {
                expect(
                    sum([underlay, ...layers], (layer) => layer.lines.length),
                ).toBeLessThanOrEqual(400);
            }
        },
    );

    it('opens with summits, huts and towns of both countries named', () => {
        const camera = fitOpeningCamera(PHONE_SIZE, { top: 110, bottom: 65 });

        const { labels } = computeMarkers(network, {
            ...STYLE,
            language: 'en',
            viewport: { camera, size: PHONE_SIZE },
        });

        expect(labels.map((label) => label.pointId)).toEqual(
            expect.arrayContaining([
                'rysy',
                'giewont',
                'krivan',
                'gerlachovsky-stit',
                'murowaniec',
                'morskie-oko',
                'zakopane',
                'strbske-pleso',
            ]),
        );
    });

    it('lets a press select every trail point at the closest zoom', () => {
        const trailPoints = network.points.filter(({ id }) => isTrailPoint(network, id));
        const unreachablePoints = trailPoints.filter((point) => {
            const markers = computeMarkers(network, {
                ...STYLE,
                viewport: createViewport(point, MAX_ZOOM),
            });
            const feature = findPressedFeature(network, markers, point, MAX_ZOOM);
            return feature?.type !== 'point' || feature.pointId !== point.id;
        });

        expect(unreachablePoints.map((point) => point.id)).toEqual([]);
    });
});
