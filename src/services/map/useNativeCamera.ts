import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
    type Ref,
    type RefObject,
} from 'react';
import { Platform } from 'react-native';
import type {
    default as MapView,
    EdgePadding,
    MapViewProps as LibraryProps,
    Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Camera, Size } from '../../domain/map/camera';
import type { MapViewHandle, MapViewProps } from './mapView';
import {
    convertToCamera,
    convertToRegion,
    getAppleZoomLimits,
    getMapPadding,
    GOOGLE_ZOOM_LIMITS,
} from './region';

const CAMERA_ANIMATION_MS = 400;
const MOVE_TIMEOUT_MS = CAMERA_ANIMATION_MS + 200;
const PADDING_DEBOUNCE_MS = 150;

/** A change of `mapPadding` cancels a camera animation on Android, so it waits for the move. */
function useMapPadding(logoInset: number, size: Size, isMoving: boolean): EdgePadding {
    const safeArea = useSafeAreaInsets();
    const [appliedInset, setAppliedInset] = useState(logoInset);
    useEffect(() => {
        if (isMoving || logoInset === appliedInset) {
            return undefined;
        }
        const timer = setTimeout(() => setAppliedInset(logoInset), PADDING_DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [logoInset, appliedInset, isMoving]);
    // On iOS the padding becomes `layoutMargins`, to which UIKit adds the safe area.
    return getMapPadding(appliedInset, size, Platform.OS === 'ios' ? safeArea : undefined);
}

/** Implements `handleRef`, and returns the library's props that set and report the camera. */
export function useNativeCamera(
    mapRef: RefObject<MapView | null>,
    handleRef: Ref<MapViewHandle> | undefined,
    { size, camera, logoInset, onCameraChange, onPan }: MapViewProps,
): LibraryProps {
    const isMotionReduced = useReducedMotion();
    const [initialCamera] = useState(camera);
    const isReadyRef = useRef(false);
    const hasLayoutRef = useRef(false);
    const isPanningRef = useRef(false);
    /** Null once the user has moved the map. */
    const requestedCameraRef = useRef<Camera | null>(initialCamera);
    /** The target of a move whose end has not been reported yet. */
    const [pendingCamera, setPendingCamera] = useState<Camera | null>(null);
    const mapPadding = useMapPadding(logoInset, size, pendingCamera !== null);

    /** Google Maps throws when asked to fit a region before it is ready and laid out. */
    function moveToRequestedCamera(durationMs: number): void {
        const requestedCamera = requestedCameraRef.current;
        if (requestedCamera && isReadyRef.current && hasLayoutRef.current) {
            mapRef.current?.animateToRegion(convertToRegion(requestedCamera, size), durationMs);
        }
    }

    function reportCamera(newCamera: Camera): void {
        setPendingCamera(null);
        onCameraChange(newCamera);
    }

    function handlePan(): void {
        requestedCameraRef.current = null;
        if (!isPanningRef.current) {
            isPanningRef.current = true;
            setPendingCamera(null);
            onPan();
        }
    }

    function handleRegionChangeComplete(region: Region): void {
        isPanningRef.current = false;
        // A map that has no layout yet reports an empty region.
        if (region.longitudeDelta > 0) {
            reportCamera(convertToCamera(region, size));
        }
    }

    // On iOS the library drops the event of a move that MapKit does not animate.
    const handleMoveTimeout = useEffectEvent(reportCamera);
    useEffect(() => {
        if (!pendingCamera) {
            return undefined;
        }
        const timer = setTimeout(() => handleMoveTimeout(pendingCamera), MOVE_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [pendingCamera]);

    useImperativeHandle(handleRef, () => ({
        moveCamera(targetCamera) {
            isPanningRef.current = false;
            requestedCameraRef.current = targetCamera;
            setPendingCamera(targetCamera);
            moveToRequestedCamera(isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
        },
    }));

    return {
        ...(Platform.OS === 'android'
            ? GOOGLE_ZOOM_LIMITS
            : getAppleZoomLimits(initialCamera.center, size)),
        initialRegion: convertToRegion(initialCamera, size),
        mapPadding,
        // Android fires this again when it re-attaches the map, and has lost any move since.
        onMapReady() {
            isReadyRef.current = true;
            moveToRequestedCamera(0);
        },
        onLayout() {
            hasLayoutRef.current = true;
            moveToRequestedCamera(0);
        },
        // Only Google sets `isGesture`. On Apple Maps the other two events reveal a gesture.
        onRegionChangeStart: (_region, { isGesture }) => isGesture && handlePan(),
        onPanDrag: handlePan,
        onDoublePress: handlePan,
        onRegionChangeComplete: handleRegionChangeComplete,
    };
}
