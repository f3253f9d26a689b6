import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import CheapRuler from 'cheap-ruler';

/** Reads a GPX file with a parser that is independent of the export. Throws on malformed XML. */
export function parseGpx(xml: string) {
    const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
        xml,
        'text/xml',
    );
    const { features } = gpx(document);
    const track = features.find((feature) => feature.geometry.type === 'LineString');
    const { coordinates } = track.geometry;
    return {
        root: document.documentElement,
        track,
        trackLengthM: new CheapRuler(coordinates[0][1], 'meters').lineDistance(coordinates),
        waypoints: features.filter((feature) => feature.geometry.type === 'Point'),
    };
}
