import { fromFile } from 'geotiff';

import type { LatLon } from '../../src/domain/geo/geometry';
import type { Raster } from './raster/raster';

const DECIMETERS_PER_METER = 10;
const WGS84_EPSG_CODE = 4326;
const RASTER_PIXEL_IS_POINT = 2;

/** Elevations in metres on a regular grid of longitude and latitude. */
export interface ElevationGrid extends Raster {
    /** The position of the sample in column 0 and row 0. */
    origin: LatLon;
    /** Degrees from one sample to the next. `lat` is negative, because rows run southward. */
    step: LatLon;
}

/** Reads a single-band GeoTIFF in EPSG:4326 whose samples are decimetres. */
export async function readElevationGrid(filePath: string): Promise<ElevationGrid> {
    const tiff = await fromFile(filePath);
    try {
        const image = await tiff.getImage();
        const geoKeys = image.getGeoKeys();
        if (geoKeys?.GeographicTypeGeoKey !== WGS84_EPSG_CODE) {
            throw new Error(`${filePath} is not in EPSG:${WGS84_EPSG_CODE}.`);
        }
        const [west, north] = image.getOrigin();
        const [lonStep, latStep] = image.getResolution();
        const sampleOffset = geoKeys.GTRasterTypeGeoKey === RASTER_PIXEL_IS_POINT ? 0 : 0.5;
        const [decimeters] = await image.readRasters();
        return {
            width: image.getWidth(),
            height: image.getHeight(),
            data: new Float32Array(decimeters).map((value) => value / DECIMETERS_PER_METER),
            origin: { lat: north + sampleOffset * latStep, lon: west + sampleOffset * lonStep },
            step: { lat: latStep, lon: lonStep },
        };
    } finally {
        await tiff.close();
    }
}
