import { unzipSync } from 'fflate';

import { createArchive, MAX_ARCHIVE_BYTE_COUNT } from './archive';

const firstTile = { z: 9, x: 284, y: 175, jpeg: new Uint8Array(1000).fill(1) };
const secondTile = { z: 10, x: 568, y: 350, jpeg: new Uint8Array(1000).fill(2) };

describe('createArchive', () => {
    it('names each entry z/x/y', () => {
        const { bytes } = createArchive([firstTile, secondTile]);

        expect(unzipSync(bytes)).toEqual({
            '9/284/175': firstTile.jpeg,
            '10/568/350': secondTile.jpeg,
        });
    });

    it('stores entries without compression', () => {
        const { bytes } = createArchive([firstTile]);

        expect(Buffer.from(bytes).includes(Buffer.from(firstTile.jpeg))).toBe(true);
    });

    it('gives the same bytes for any order of the tiles', () => {
        expect(createArchive([firstTile, secondTile])).toEqual(
            createArchive([secondTile, firstTile]),
        );
    });

    it('changes the version when a tile changes', () => {
        const changed = createArchive([{ ...firstTile, jpeg: secondTile.jpeg }]);

        expect(changed.manifest.version).not.toBe(createArchive([firstTile]).manifest.version);
    });

    it('rejects tiles that exceed the size limit', () => {
        const oversizedTile = { ...firstTile, jpeg: new Uint8Array(MAX_ARCHIVE_BYTE_COUNT) };

        expect(() => createArchive([oversizedTile])).toThrow('the limit is 25000000');
    });
});
