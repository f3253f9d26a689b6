import { readFileSync } from 'node:fs';

import { sum } from 'd3-array';
import { z } from 'zod';

import { computeCumulativeDistancesM, isWithinBounds } from '../../src/domain/geo/geometry';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';
import { isTrailPoint } from '../../src/domain/network/traversal';
import { DIFFICULTIES, MARK_COLORS, POINT_TYPES } from '../../src/domain/network/types';
import { RELIEF_BOUNDS } from '../../src/domain/relief/coverage';
import { findPath } from '../../src/domain/routing/findPath';
import { annotateNetwork } from '../../tools/trail-data/annotate/annotateNetwork';
import { applyClosures, readClosureTables } from '../../tools/trail-data/applyClosures';
import { readShippedIds } from '../../tools/trail-data/generatedFiles';
import { NETWORK_FILE, serializeNetwork } from '../../tools/trail-data/networkFile';
import { readTable } from '../../tools/trail-data/readTable';
import { JULY_OPTIONS } from '../fixtures/routing';

const network = loadBundledNetwork();
const { points, sections } = network;
const trailPoints = points.filter(({ id }) => isTrailPoint(network, id));
const getIds = (records) => records.map(({ id }) => id);

const idSchema = z.string().regex(/^[a-z0-9-]{1,200}$/);
const textSchema = z.string().regex(/^\S(.*\S)?$/);
const elevationSchema = z.int().min(500).max(2655);
const timeSourceSchema = z.enum(['published', 'estimated']);
const monthDaySchema = z.string().regex(/^\d\d-\d\d$/);

const pointSchema = z.strictObject({
    id: idSchema,
    name: textSchema,
    namePl: textSchema.optional(),
    nameSk: textSchema.optional(),
    altNames: z.array(textSchema),
    type: z.enum(POINT_TYPES),
    lat: z.number(),
    lon: z.number(),
    elevationM: elevationSchema,
    country: z.enum(['PL', 'SK']),
    isOnBorder: z.literal(true).optional(),
    importanceScore: z.int().min(0).max(100),
    description: textSchema.optional(),
    descriptionPl: textSchema.optional(),
    descriptionSk: textSchema.optional(),
});

const sectionSchema = z.strictObject({
    id: idSchema,
    fromPointId: idSchema,
    toPointId: idSchema,
    markColor: z.enum([...MARK_COLORS, 'none']),
    extraMarkColors: z.array(z.enum(MARK_COLORS)).min(1).optional(),
    distanceM: z.int().min(40),
    ascentM: z.int().min(0),
    descentM: z.int().min(0),
    timeForwardMin: z.int().min(1),
    timeBackwardMin: z.int().min(1),
    timeForwardSource: timeSourceSchema,
    timeBackwardSource: timeSourceSchema,
    difficulty: z.literal(DIFFICULTIES),
    hasChains: z.boolean(),
    isOneWay: z.literal(true).optional(),
    seasonalClosure: z.strictObject({ from: monthDaySchema, to: monthDaySchema }).optional(),
    geometry: z.array(z.tuple([z.number(), z.number(), elevationSchema])).min(2),
});

describe('the network file', () => {
    const fileText = readFileSync(NETWORK_FILE, 'utf8');

    it('is at most 2.5 MB', () => {
        expect(Buffer.byteLength(fileText)).toBeLessThanOrEqual(2_500_000);
    });

    it('is what `npm run build:data` makes from the committed tables, whatever the previous values', () => {
        const fileLines = fileText.split('\n');
        const sections = network.sections.map((section) => ({
            ...section,
            timeForwardMin: 1,
            timeBackwardMin: 1,
            difficulty: 1,
            hasChains: false,
        }));

        const rebuiltText = serializeNetwork(
            annotateNetwork(applyClosures({ ...network, sections }, readClosureTables())),
        );

        const changedLines = rebuiltText
            .split('\n')
            .filter((line, index) => line !== fileLines[index]);
        expect(changedLines).toEqual([]);
    });

    it('has valid points', () => {
        expect(z.array(pointSchema).safeParse(points).error).toBeUndefined();
    });

    it('has valid sections', () => {
        expect(z.array(sectionSchema).safeParse(sections).error).toBeUndefined();
    });

    it('has each shipped id once, unless retired-ids.csv lists it', () => {
        const retiredIds = getIds(
            readTable('retired-ids.csv', z.object({ id: z.string(), reason: z.string() })),
        );

        expect([...getIds([...points, ...sections]), ...retiredIds].sort()).toEqual(
            readShippedIds(),
        );
    });
});

describe('every section', () => {
    const findViolations = (isValid) => getIds(sections.filter((section) => !isValid(section)));

    it('joins two different points', () => {
        expect(findViolations(({ fromPointId, toPointId }) => fromPointId !== toPointId)).toEqual(
            [],
        );
    });

    it('starts and ends at the position and elevation of its points', () => {
        const getVertex = (pointId) => {
            const { lat, lon, elevationM } = getPoint(network, pointId);
            return [lat, lon, elevationM];
        };

        expect(sections.map(({ geometry }) => [geometry[0], geometry.at(-1)])).toEqual(
            sections.map(({ fromPointId, toPointId }) => [fromPointId, toPointId].map(getVertex)),
        );
    });

    it('has ascent minus descent equal to its change in elevation', () => {
        const isBalanced = ({ ascentM, descentM, geometry }) =>
            ascentM - descentM === geometry.at(-1)[2] - geometry[0][2];

        expect(findViolations(isBalanced)).toEqual([]);
    });

    it('has a geometry within 10% of its distance', () => {
        const hasSimilarLength = ({ distanceM, geometry }) =>
            Math.abs(computeCumulativeDistancesM(geometry).at(-1) / distanceM - 1) <= 0.1;

        expect(findViolations(hasSimilarLength)).toEqual([]);
    });
});

describe('coverage', () => {
    it.each([
        ['PL', 260_000],
        ['SK', 600_000],
    ])('has marked trails within %s of at least %d m', (country, expectedM) => {
        const countrySections = sections.filter(
            ({ fromPointId, toPointId, markColor }) =>
                markColor !== 'none' &&
                [fromPointId, toPointId].every((id) => getPoint(network, id).country === country),
        );

        expect(sum(countrySections, ({ distanceM }) => distanceM)).toBeGreaterThanOrEqual(
            expectedM,
        );
    });

    it('connects 98% of trail points in both directions', () => {
        const connectedPoints = trailPoints.filter(
            ({ id }) =>
                findPath(network, 'rysy', id, JULY_OPTIONS) &&
                findPath(network, id, 'rysy', JULY_OPTIONS),
        );

        expect(connectedPoints.length / trailPoints.length).toBeGreaterThanOrEqual(0.98);
    });

    it.each([
        ['palenica-bialczanska', 'lysa-polana'],
        ['zakopane', 'zakopane-pod-gubalowka'],
        ['popradske-pleso-zastavka', 'strbske-pleso'],
        ['tatranska-polianka', 'tatranske-zruby'],
        ['kezmarska-biela-voda', 'kezmarske-zlaby'],
    ])('joins the neighbouring trailheads %s and %s within 3 km', (fromId, toId) => {
        const path = findPath(network, fromId, toId, JULY_OPTIONS);

        expect(sum(path, ({ section }) => section.distanceM)).toBeLessThan(3000);
    });

    it('has every trail point on the relief map', () => {
        expect(
            getIds(trailPoints.filter((point) => !isWithinBounds(point, RELIEF_BOUNDS))),
        ).toEqual([]);
    });
});
