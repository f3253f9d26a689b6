import { z } from 'zod';

import { WALKING_TIME_PUBLISHERS } from '../../src/screens/About/credits';
import { readTable } from '../../tools/trail-data/readTable';

it('credits every publisher of walking times in About data', () => {
    const rows = readTable('time-sources.csv', z.object({ publisher: z.string() }));

    expect(new Set(WALKING_TIME_PUBLISHERS)).toEqual(new Set(rows.map((row) => row.publisher)));
});
