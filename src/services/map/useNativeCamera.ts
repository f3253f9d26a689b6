import { useEffect, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { default as MapView, MapViewProps as LibraryProps, Region } from 'react-native-maps';

import type { Camera } from '../../domain/map/camera';
import type { MapViewHandle, MapViewProps } from './mapView';
import {
    convertToCamera,
    convertToRegion,
    getAppleZoomLimits,
    getMapPadding,
    GOOGLE_ZOOM_LIMITS,
} from './region';

const CAMERA_ANIMATION_MS = 400;
const PADDING_DELAY_MS = CAMERA_ANIMATION_MS + 150;

/** A change of `mapPadding` cancels a camera animation on Android, so it waits for the last move. */
function useDelayedLogoInset(logoInset: number, moveCount: number): number {
    const [delayedInset, setDelayedInset] = useState(logoInset);
    useEffect(() => {
        if (logoInset === delayedInset) {
            return undefined;
        }
        const timer = setTimeout(() => setDelayedInset(logoInset), PADDING_DELAY_MS);
        return () => clearTimeout(timer);
    }, [logoInset, delayedInset, moveCount]);
    return delayedInset;
}

/** Implements `handleRef`, and returns the library's props that set and report the camera. */
export function useNativeCamera(
    mapRef: RefObject<MapView | null>,
    handleRef: Ref<MapViewHandle> | undefined,
    { size, initialCamera, logoInset, onCameraChange, onPan }: MapViewProps,
): LibraryProps {
    const isReadyRef = useRef(false);
    const hasLayoutRef = useRef(false);
    const isPanningRef = useRef(false);
    /** Null once the user has moved the map. */
    const requestedCameraRef = useRef<Camera | null>(initialCamera);
    const [moveCount, setMoveCount] = useState(0);
    const delayedLogoInset = useDelayedLogoInset(logoInset, moveCount);

    /** Google Maps throws when asked to fit a region before it is ready and laid out. */
    function moveToRequestedCamera(durationMs: number): void {
        const camera = requestedCameraRef.current;
        if (camera && isReadyRef.current && hasLayoutRef.current) {
            mapRef.current?.animateToRegion(convertToRegion(camera, size), durationMs);
        }
    }

    function handlePan(): void {
        requestedCameraRef.current = null;
        if (!isPanningRef.current) {
            isPanningRef.current = true;
            onPan();
        }
    }

    function handleRegionChangeComplete(region: Region): void {
        isPanningRef.current = false;
        // A map that has no layout yet reports an empty region.
        if (region.longitudeDelta > 0) {
            onCameraChange(convertToCamera(region, size));
        }
    }

    useImperativeHandle(handleRef, () => ({
        moveCamera(camera) {
            isPanningRef.current = false;
            requestedCameraRef.current = camera;
            setMoveCount((count) => count + 1);
            moveToRequestedCamera(CAMERA_ANIMATION_MS);
        },
    }));

    return {
        ...(Platform.OS === 'android'
            ? GOOGLE_ZOOM_LIMITS
            : getAppleZoomLimits(initialCamera.center, size)),
        initialRegion: convertToRegion(initialCamera, size),
        mapPadding: getMapPadding(delayedLogoInset, size),
        // Android fires this again on return from another screen, and has lost any move since.
        onMapReady() {
            isReadyRef.current = true;
            moveToRequestedCamera(0);
        },
        onLayout() {
            hasLayoutRef.current = true;
            moveToRequestedCamera(0);
        },
        // `isGesture` is Google's alone, and `onPanDrag` misses a double tap.
        onPanDrag: handlePan,
        onRegionChangeStart: (_region, { isGesture }) => isGesture && handlePan(),
        onRegionChangeComplete: handleRegionChangeComplete,
    };
}
