import { least, range } from 'd3-array';

import GLYPH_WIDTHS from '../../../assets/symbols/glyph-widths.json';
import type { Language } from '../language';
import { memoizeByObject } from '../memoizeByObject';
import { getPointName } from '../network/pointName';
import type { Point, PointType } from '../network/types';
import type { Size } from './camera';
import type { LabelLine, LabelWeight } from './mapContent';
import { isMajorPoint } from './visiblePoints';

/** Space around the text for its halo. */
export const LABEL_PADDING = 2;

const UNITS_PER_EM = 1000;
const LINE_HEIGHT_RATIO = 1.12;
const BASELINE_RATIO = 0.9;
const MAX_LINE_WIDTH_EM = 8;
const ELEVATION_FONT_SIZE = 10;
const BOLD_TYPES: PointType[] = ['peak', 'hut', 'trailhead'];

export interface LabelText extends Size {
    lines: LabelLine[];
}

type Font = Pick<LabelLine, 'fontSize' | 'weight'>;

/** Returns the width in ems. A character without a measured width counts as a full em. */
export function measureText(text: string, weight: LabelWeight): number {
    let width = 0;
    for (let index = 0; index < text.length; index++) {
        width += GLYPH_WIDTHS[weight][text.charCodeAt(index)] ?? UNITS_PER_EM;
    }
    return width / UNITS_PER_EM;
}

/** Breaks a long name into two lines of the most even width. */
function wrapName(name: string, weight: LabelWeight): string[] {
    if (measureText(name, weight) <= MAX_LINE_WIDTH_EM) {
        return [name];
    }
    const words = name.split(' ');
    const splits = range(1, words.length).map((index) => [
        words.slice(0, index).join(' '),
        words.slice(index).join(' '),
    ]);
    const getWidth = (lines: string[]): number =>
        Math.max(...lines.map((line) => measureText(line, weight)));
    return least(splits, getWidth) ?? [name];
}

function getNameFont(point: Point): Font {
    if (isMajorPoint(point)) {
        return { fontSize: 12, weight: 'bold' };
    }
    return { fontSize: 11, weight: BOLD_TYPES.includes(point.type) ? 'bold' : 'medium' };
}

function createLabelText(point: Point, language: Language): LabelText {
    const nameFont = getNameFont(point);
    const rows: (Font & { text: string })[] = [
        ...wrapName(getPointName(point, language), nameFont.weight).map((text) => ({
            text,
            ...nameFont,
        })),
        { text: String(point.elevationM), fontSize: ELEVATION_FONT_SIZE, weight: 'medium' },
    ];
    const lines: LabelLine[] = [];
    let top = LABEL_PADDING;
    let textWidth = 0;
    for (const row of rows) {
        lines.push({ ...row, baselineY: top + row.fontSize * BASELINE_RATIO });
        top += row.fontSize * LINE_HEIGHT_RATIO;
        textWidth = Math.max(textWidth, measureText(row.text, row.weight) * row.fontSize);
    }
    return {
        lines,
        width: Math.ceil(textWidth + 2 * LABEL_PADDING),
        height: Math.ceil(top + LABEL_PADDING),
    };
}

const getTextCache = memoizeByObject<Point, Partial<Record<Language, LabelText>>>(() => ({}));

/** Lays out the point's name over its elevation, from the glyph widths of the bundled font. */
export function getLabelText(point: Point, language: Language): LabelText {
    return (getTextCache(point)[language] ??= createLabelText(point, language));
}
