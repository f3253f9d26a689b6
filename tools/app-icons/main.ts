import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ICON_VARIANTS, renderIcon } from './renderIcon';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, variant] of Object.entries(ICON_VARIANTS)) {
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    writeFileSync(filePath, renderIcon(variant).toBuffer('image/png'));
}
