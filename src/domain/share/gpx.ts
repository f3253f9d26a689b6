import { DOMImplementation, type Element, XMLSerializer } from '@xmldom/xmldom';

import type { RoutePoint } from '../itinerary/routePoints';
import type { Language } from '../language';
import { getPointName } from '../network/pointName';
import type { Point } from '../network/types';
import { getRouteGeometry } from '../profile/routeGeometry';
import type { RouteStep } from '../routing/types';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const DATA_AUTHOR = 'OpenStreetMap contributors';
const DATA_LICENSE_URL = 'https://www.openstreetmap.org/copyright';

/** Control characters, unpaired surrogates and the two non-characters that XML 1.0 forbids. */
const NON_TEXT_CHARACTERS = /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]+/gu;

export interface GpxRoute {
    name: string;
    steps: readonly RouteStep[];
    points: readonly RoutePoint[];
    language: Language;
}

/** The user's waypoints and every other point that is not a plain junction, each once. */
function listGpxWaypoints(routePoints: readonly RoutePoint[]): Point[] {
    const points = routePoints
        .filter(({ point, waypointNumber }) => waypointNumber || point.type !== 'junction')
        .map(({ point }) => point);
    return [...new Set(points)];
}

/** Returns the document with an empty track segment. The schema fixes the order of elements. */
function createGpxElement({ name, points, language }: GpxRoute): Element {
    const document = new DOMImplementation().createDocument(GPX_NAMESPACE, '');

    function appendElement(parent: Element, tagName: string, text?: string): Element {
        const element = document.createElementNS(GPX_NAMESPACE, tagName);
        if (text !== undefined) {
            element.appendChild(document.createTextNode(text.replace(NON_TEXT_CHARACTERS, ' ')));
        }
        parent.appendChild(element);
        return element;
    }

    const root = document.createElementNS(GPX_NAMESPACE, 'gpx');
    root.setAttribute('version', '1.1');
    root.setAttribute('creator', 'Limba');

    const metadata = appendElement(root, 'metadata');
    appendElement(metadata, 'name', name);
    const copyright = appendElement(metadata, 'copyright');
    copyright.setAttribute('author', DATA_AUTHOR);
    appendElement(copyright, 'license', DATA_LICENSE_URL);

    for (const point of listGpxWaypoints(points)) {
        const waypoint = appendElement(root, 'wpt');
        waypoint.setAttribute('lat', String(point.lat));
        waypoint.setAttribute('lon', String(point.lon));
        appendElement(waypoint, 'ele', String(point.elevationM));
        appendElement(waypoint, 'name', getPointName(point, language));
        appendElement(waypoint, 'type', point.type);
    }

    const track = appendElement(root, 'trk');
    appendElement(track, 'name', name);
    appendElement(track, 'type', 'hiking');
    appendElement(track, 'trkseg');
    return root;
}

/** Numbers need no escaping, and a DOM node for each of thousands of vertices would block the UI. */
function formatTrackSegment(steps: readonly RouteStep[]): string {
    const trackPoints = getRouteGeometry(steps).map(
        ({ lat, lon, elevationM }) =>
            `<trkpt lat="${lat}" lon="${lon}"><ele>${elevationM}</ele></trkpt>`,
    );
    return `<trkseg>\n${trackPoints.join('\n')}\n</trkseg>`;
}

/** Returns a GPX 1.1 document with one track and its named waypoints. */
export function serializeGpx(route: GpxRoute): string {
    const xml = new XMLSerializer().serializeToString(createGpxElement(route));
    return `${XML_DECLARATION}\n${xml.replace('<trkseg/>', formatTrackSegment(route.steps))}\n`;
}
