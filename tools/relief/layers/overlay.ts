import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Metatile } from '../metatile';
import { createContext, fillShapes, type ShapeQuery, strokePaths } from '../vector/drawing';
import { getZoomValue } from '../zoomTable';
import { listOverlayStyles } from './overlayStyles';

/** Draws the unshaded features (water, buildings, roads, border) on a transparent canvas. */
export function renderOverlay(metatile: Metatile, findShapes: ShapeQuery): SKRSContext2D {
    const { zoom } = metatile;
    const context = createContext(metatile);
    for (const { featureClass, color, opacity = 1, widthPx, dashPx } of listOverlayStyles(zoom)) {
        context.globalAlpha = getZoomValue(opacity, zoom);
        if (widthPx === undefined) {
            context.fillStyle = color;
            fillShapes(context, findShapes(featureClass));
        } else {
            context.strokeStyle = color;
            context.lineCap = dashPx ? 'butt' : 'round';
            context.setLineDash(dashPx ?? []);
            strokePaths(context, findShapes(featureClass).flat(), getZoomValue(widthPx, zoom));
        }
    }
    return context;
}
