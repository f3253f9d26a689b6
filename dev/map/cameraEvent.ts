/** Dispatch this on the map element, with a `Camera` as its `detail`, to pan as a user would. */
export const SET_CAMERA_EVENT = 'set-map-camera';
