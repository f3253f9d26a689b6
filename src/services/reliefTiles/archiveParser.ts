import { Unzip } from 'fflate';

/** Bounds both the memory in use and the time that parsing holds the JavaScript thread. */
export const CHUNK_BYTE_COUNT = 64 * 1024;

export interface ArchiveEntry {
    path: string;
    bytes: Uint8Array;
}

/** Takes the next chunk of an uncompressed ZIP archive and returns the entries it completes. */
type ArchiveParser = (chunk: Uint8Array) => ArchiveEntry[];

export function createArchiveParser(): ArchiveParser {
    const completedEntries: ArchiveEntry[] = [];
    const unzip = new Unzip((entry) => {
        const bytes = new Uint8Array(entry.size ?? 0);
        let offset = 0;
        entry.ondata = (error, data, isFinal) => {
            if (error) {
                throw error;
            }
            bytes.set(data, offset);
            offset += data.length;
            if (isFinal) {
                completedEntries.push({ path: entry.name, bytes });
            }
        };
        entry.start();
    });
    return (chunk) => {
        unzip.push(chunk);
        return completedEntries.splice(0);
    };
}
