import { Directory, File, FileMode } from 'expo-file-system';
import { Unzip } from 'fflate';

/** Bounds both the memory in use and the time that parsing holds the JavaScript thread. */
export const CHUNK_BYTE_COUNT = 64 * 1024;

interface ArchiveEntry {
    path: string;
    bytes: Uint8Array;
}

/** Returns a streaming parser of uncompressed ZIP that appends each complete entry to `entries`. */
function createParser(entries: ArchiveEntry[]): Unzip {
    return new Unzip((entry) => {
        const bytes = new Uint8Array(entry.size ?? 0);
        let offset = 0;
        entry.ondata = (error, chunk, isFinal) => {
            if (error) {
                throw error;
            }
            bytes.set(chunk, offset);
            offset += chunk.length;
            if (isFinal) {
                entries.push({ path: entry.name, bytes });
            }
        };
        entry.start();
    });
}

interface ExtractionOptions {
    archive: File;
    destination: Directory;
    entryCount: number;
    /** Called after each chunk with the extracted fraction of `entryCount`. */
    onProgress: (fraction: number) => void;
}

/** Extracts an uncompressed ZIP archive. Every read and write runs off the JavaScript thread. */
export async function extractArchive(options: ExtractionOptions): Promise<void> {
    const { archive, destination, entryCount, onProgress } = options;
    const pendingEntries: ArchiveEntry[] = [];
    const parser = createParser(pendingEntries);
    const createdDirectoryPaths = new Set<string>();

    async function writeEntry({ path, bytes }: ArchiveEntry): Promise<void> {
        const directoryPath = path.slice(0, path.lastIndexOf('/') + 1);
        if (!createdDirectoryPaths.has(directoryPath)) {
            new Directory(destination, directoryPath).create({
                intermediates: true,
                idempotent: true,
            });
            createdDirectoryPaths.add(directoryPath);
        }
        await new File(destination, path).write(bytes);
    }

    const handle = archive.open(FileMode.ReadOnly);
    try {
        let extractedCount = 0;
        while (extractedCount < entryCount) {
            const chunk = await handle.readBytes(CHUNK_BYTE_COUNT);
            if (chunk.length === 0) {
                throw new Error(
                    `${archive.uri} ends after ${extractedCount} of ${entryCount} entries.`,
                );
            }
            parser.push(chunk);
            for (const entry of pendingEntries.splice(0)) {
                await writeEntry(entry);
                extractedCount++;
            }
            onProgress(extractedCount / entryCount);
        }
    } finally {
        handle.close();
    }
}
