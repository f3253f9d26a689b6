import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { Camera, MapInsets, Size } from '../../../domain/map/camera';
import { fitOpeningCamera } from '../../../domain/map/cameraFit';
import { resolveCameraGoal, type CameraGoal } from '../../../domain/map/cameraGoal';
import type { MapViewHandle } from '../../../services/map/mapView';

interface MapCamera {
    /** Where the camera last came to rest. */
    camera: Camera;
    handleCameraChange(camera: Camera): void;
    /** Moves to `goal`, and again whenever the free area changes. Null releases the camera. */
    setGoal(goal: CameraGoal | null): void;
}

export function useMapCamera(
    mapRef: RefObject<MapViewHandle | null>,
    size: Size,
    insets: MapInsets,
): MapCamera {
    const [camera, setCamera] = useState(() => fitOpeningCamera(size, insets));
    const goalRef = useRef<CameraGoal | null>({ type: 'opening' });
    // A goal that arrives during an animation starts from where that animation ends.
    const targetCameraRef = useRef(camera);

    function setGoal(goal: CameraGoal | null): void {
        goalRef.current = goal;
        const viewport = { camera: targetCameraRef.current, size };
        const targetCamera = goal ? resolveCameraGoal(goal, viewport, insets) : viewport.camera;
        if (targetCamera !== viewport.camera) {
            targetCameraRef.current = targetCamera;
            mapRef.current?.moveCamera(targetCamera);
        }
    }

    function handleCameraChange(newCamera: Camera): void {
        targetCameraRef.current = newCamera;
        setCamera(newCamera);
    }

    const repeatGoal = useEffectEvent(() => setGoal(goalRef.current));
    useEffect(() => repeatGoal(), [size, insets.top, insets.bottom]);

    return { camera, handleCameraChange, setGoal };
}
