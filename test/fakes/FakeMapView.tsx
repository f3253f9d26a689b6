import { act } from '@testing-library/react-native';
import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import type { LatLon } from '../../src/domain/geo/geometry';
import { MAX_ZOOM, type Camera } from '../../src/domain/map/camera';
import { loadBundledNetwork } from '../../src/domain/network/bundledNetwork';
import { getPoint } from '../../src/domain/network/lookup';
import type { MapViewProps } from '../../src/services/map/mapView';
import { getSectionMiddle } from '../fixtures/map';

/** So close that the middle of the shortest section is out of reach of its end points. */
const SECTION_PRESS_ZOOM = 21;
/** Inside the bundled area, and far from every trail and point. */
const EMPTY_POSITION = { lat: 49.085, lon: 20.44 };

type MountedMap = Omit<MapViewProps, 'ref'> & { camera: Camera; setCamera(camera: Camera): void };

let mountedMap: MountedMap | undefined;

/** Draws nothing. The functions below read its props and act on it as a user would. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
    const [camera, setCameraState] = useState(props.camera);

    function setCamera(newCamera: Camera) {
        setCameraState(newCamera);
        props.onCameraChange(newCamera);
    }

    useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
    useLayoutEffect(() => {
        mountedMap = { ...props, camera, setCamera };
    });
    return <View testID="map" accessibilityLabel={props.accessibilityLabel} />;
}

/** Returns what the map draws now, and its `camera`. */
export function getMap(): MountedMap {
    if (!mountedMap) {
        throw new Error('No FakeMapView has been rendered');
    }
    return mountedMap;
}

type LayerName =
    'halo' | 'casing' | 'trails' | 'shared' | 'route' | 'walked' | 'walkedStep' | 'selection';

/** Returns the lines of one layer; none when the layer is not drawn. */
export function getMapLines(layerName: LayerName) {
    return getMap().lineLayers.find((layer) => layer.id.startsWith(`${layerName}:`))?.lines ?? [];
}

export async function panMap({ lat, lon }: LatLon, zoom = getMap().camera.zoom) {
    await act(() => {
        getMap().onPan();
        getMap().setCamera({ center: { lat, lon }, zoom });
    });
}

async function pressAt(position: LatLon, zoom: number, handlerName: 'onPress' | 'onLongPress') {
    await panMap(position, zoom);
    await act(() => getMap()[handlerName](position));
}

/** Zooms in on the point, then presses it. */
export function pressMapPoint(pointId: string, network = loadBundledNetwork()) {
    return pressAt(getPoint(network, pointId), MAX_ZOOM, 'onPress');
}

export function longPressMapPoint(pointId: string, network = loadBundledNetwork()) {
    return pressAt(getPoint(network, pointId), MAX_ZOOM, 'onLongPress');
}

export function pressMapSection(sectionId: string, network = loadBundledNetwork()) {
    return pressAt(getSectionMiddle(network, sectionId), SECTION_PRESS_ZOOM, 'onPress');
}

export function pressEmptyMap() {
    return pressAt(EMPTY_POSITION, MAX_ZOOM, 'onPress');
}
