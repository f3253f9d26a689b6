import { Directory, File, FileMode } from 'expo-file-system';

import { type ArchiveEntry, CHUNK_BYTE_COUNT, createArchiveParser } from './archiveParser';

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
    const parseChunk = createArchiveParser();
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
            for (const entry of parseChunk(chunk)) {
                await writeEntry(entry);
                extractedCount++;
            }
            onProgress(extractedCount / entryCount);
        }
    } finally {
        handle.close();
    }
}
