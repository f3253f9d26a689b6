import type { Box } from '../map/box';
import type { Size } from '../map/camera';
import { measureText } from '../map/labelText';

const LINE_HEIGHT_RATIO = 1.3;

/** One line of text that fills `box`. */
export interface ChartText {
    text: string;
    box: Box;
    isStrong?: boolean;
}

export function measureChartText(text: string, fontSize: number, isStrong = false): Size {
    return {
        width: Math.ceil(measureText(text, isStrong ? 'bold' : 'medium') * fontSize),
        height: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    };
}
