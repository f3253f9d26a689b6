import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';
import { range } from 'd3-array';

import { SYMBOLS, type SymbolName } from '../../src/domain/map/symbols';
import { DRAWING_SIZE, DRAWINGS } from './drawings';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/symbols');
const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

/** Basic Latin to Latin Extended-A: every letter of Polish, Slovak, German and Hungarian. */
const MEASURED_CODE_POINT_COUNT = 0x180;
const UNITS_PER_EM = 1000;

function renderSymbol(name: SymbolName, scale: number): Buffer {
    const sizePx = SYMBOLS[name].size * scale;
    const canvas = createCanvas(sizePx, sizePx);
    const context = canvas.getContext('2d');
    context.translate(sizePx / 2, sizePx / 2);
    context.scale(sizePx / DRAWING_SIZE, sizePx / DRAWING_SIZE);
    context.lineCap = 'round';
    context.lineJoin = 'round';
    for (const shape of DRAWINGS[name]) {
        if (shape.fill) {
            context.fillStyle = shape.fill;
            context.fill(new Path2D(shape.path));
        }
        if (shape.stroke) {
            context.strokeStyle = shape.stroke.color;
            context.lineWidth = shape.stroke.width;
            context.stroke(new Path2D(shape.path));
        }
    }
    return canvas.toBuffer('image/png');
}

/** Returns advance widths in thousandths of the font size, indexed by code point. */
function measureGlyphWidths(fontStyle: string): number[] {
    const fontPath = `@expo-google-fonts/dm-sans/${fontStyle}/DMSans_${fontStyle}.ttf`;
    GlobalFonts.registerFromPath(require.resolve(fontPath), `Label${fontStyle}`);
    const context = createCanvas(1, 1).getContext('2d');
    context.font = `${UNITS_PER_EM}px Label${fontStyle}`;
    return range(MEASURED_CODE_POINT_COUNT).map((codePoint) => {
        const character = String.fromCodePoint(codePoint);
        return /\p{Control}/u.test(character)
            ? 0
            : Math.round(context.measureText(character).width);
    });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const name of Object.keys(SYMBOLS) as SymbolName[]) {
    for (const [scale, suffix] of Object.entries(SCALE_SUFFIXES)) {
        const filePath = path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`);
        writeFileSync(filePath, renderSymbol(name, Number(scale)));
    }
}
const glyphWidths = {
    medium: measureGlyphWidths('500Medium'),
    bold: measureGlyphWidths('700Bold'),
};
writeFileSync(path.join(OUTPUT_DIRECTORY, 'glyph-widths.json'), `${JSON.stringify(glyphWidths)}\n`);
