import * as fc from 'fast-check';

import { computeTestRoute } from '../../../test/fixtures/routing';
import { parseGpx } from '../../../test/support/parseGpx';
import { listRoutePoints } from '../itinerary/routePoints';
import { loadBundledNetwork } from '../network/bundledNetwork';
import { getPoint } from '../network/lookup';
import { serializeGpx } from './gpx';
import { createGpxFileName } from './gpxFileName';

const MARKUP_NAME = 'Rysy & <Łomnica> 1/2: PL?';
const XML_CHARACTERS = /^[\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]*$/u;

const network = loadBundledNetwork();
const route = computeTestRoute(network, ['palenica-bialczanska', 'rysy', 'palenica-bialczanska']);
const nameArbitrary = fc
    .array(fc.oneof(fc.nat(0x7f), fc.integer({ min: 0xd7ff, max: 0xe000 }), fc.nat(0xffff)), {
        maxLength: 60,
    })
    .map((codeUnits) => String.fromCharCode(...codeUnits));

function exportRoute({ name = 'Rysy', steps = route.steps } = {}) {
    return serializeGpx({ name, steps, points: listRoutePoints(network, steps), language: 'en' });
}

function listChildNames(element) {
    return [...new Set([...element.childNodes].map((child) => child.nodeName))];
}

describe('serializeGpx', () => {
    const { root, track, waypoints, trackLengthM } = parseGpx(exportRoute());

    it('declares GPX 1.1', () => {
        expect(root.namespaceURI).toBe('http://www.topografix.com/GPX/1/1');
        expect(root.getAttribute('version')).toBe('1.1');
    });

    it('orders the elements as the schema requires', () => {
        expect(
            [root, root.firstChild, root.childNodes[1], root.lastChild].map(listChildNames),
        ).toEqual([
            ['metadata', 'wpt', 'trk'],
            ['name', 'copyright'],
            ['ele', 'name', 'type'],
            ['name', 'type', 'trkseg'],
        ]);
    });

    it('has a track within 1% of the length of the route', () => {
        expect(Math.abs(trackLengthM / route.totals.distanceM - 1)).toBeLessThan(0.01);
    });

    it('starts and ends the track at the ends of the route', () => {
        const { lon, lat, elevationM } = getPoint(network, 'palenica-bialczanska');
        const { coordinates } = track.geometry;

        expect(coordinates[0]).toEqual([lon, lat, elevationM]);
        expect(coordinates.at(-1)).toEqual([lon, lat, elevationM]);
    });

    it('has the elevation range of the route', () => {
        const elevationsM = track.geometry.coordinates.map((position) => position[2]);

        expect(Math.min(...elevationsM)).toBe(route.totals.minElevationM);
        expect(Math.max(...elevationsM)).toBe(route.totals.maxElevationM);
    });

    it('names each waypoint once, in walking order', () => {
        const names = waypoints.map((waypoint) => waypoint.properties.name);

        expect(names).toEqual([...new Set(names)]);
        expect([names[0], names.at(-1)]).toEqual(['Palenica Białczańska', 'Rysy']);
    });

    it('credits OpenStreetMap', () => {
        const [copyright] = root.getElementsByTagName('copyright');

        expect(copyright.getAttribute('author')).toBe('OpenStreetMap contributors');
    });

    it.each([MARKUP_NAME, 'Rysy 🏔️👨‍👩‍👧', '"\']]><!-- &amp; $& $1', '<trkseg/>'])(
        'keeps the route name %s',
        (name) => {
            expect(parseGpx(exportRoute({ name })).track.properties.name).toBe(name);
        },
    );

    it('replaces characters that XML cannot hold with a space', () => {
        const xml = exportRoute({ name: 'a\u0000\u001bb\ud83dc\uffffd' });

        expect(parseGpx(xml).track.properties.name).toBe('a b c d');
    });

    it('is well-formed for any name', async () => {
        const steps = route.steps.slice(0, 1);
        await fc.assert(
            fc.property(nameArbitrary, (name) => {
                const xml = exportRoute({ name, steps });

                expect(xml).toMatch(XML_CHARACTERS);
                expect(parseGpx(xml).trackLengthM).toBeGreaterThan(0);
            }),
            { seed: 11, numRuns: 100 },
        );
    });
});

describe('createGpxFileName', () => {
    it.each([
        [MARKUP_NAME, 'limba-rysy-lomnica-1-2-pl.gpx'],
        ['Štrbské Pleso – Kriváň', 'limba-strbske-pleso-krivan.gpx'],
        ['../../CON', 'limba-con.gpx'],
        ['🏔️', 'limba.gpx'],
        ['a'.repeat(300), `limba-${'a'.repeat(60)}.gpx`],
    ])('turns %s into %s', (name, expected) => {
        expect(createGpxFileName(name)).toBe(expected);
    });

    it('is a short ASCII name for any route name', async () => {
        await fc.assert(
            fc.property(nameArbitrary, (name) =>
                /^limba[a-z0-9-]{0,61}\.gpx$/.test(createGpxFileName(name)),
            ),
            { seed: 11, numRuns: 300 },
        );
    });
});
