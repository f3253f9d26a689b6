import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

interface TextFile {
    /** A file name without a directory. */
    name: string;
    mimeType: string;
    /** The Uniform Type Identifier that iOS uses in place of `mimeType`. */
    uti: string;
    text: string;
}

interface PickedFile {
    name: string;
    sizeBytes: number;
    readText(): Promise<string>;
}

export interface FileService {
    /** Writes `file` to the cache directory and opens the share sheet. */
    shareFile(file: TextFile): Promise<void>;
    /** Resolves to null when the user cancels. The content is not read until `readText`. */
    pickFile(): Promise<PickedFile | null>;
}

export const deviceFiles: FileService = {
    async shareFile({ name, mimeType, uti, text }) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        await file.write(text);
        await shareAsync(file.uri, { mimeType, UTI: uti });
    },

    async pickFile() {
        const result = await getDocumentAsync({
            // Mail and chat apps change a file's extension and MIME type, so every type is offered.
            type: '*/*',
            // Android would copy a file of any size on the main thread. `File` reads its content URI.
            copyToCacheDirectory: Platform.OS !== 'android',
        });
        if (result.canceled) {
            return null;
        }
        const [{ name, uri }] = result.assets;
        const file = new File(uri);
        return { name, sizeBytes: file.size, readText: () => file.text() };
    },
};
