import { Directory } from 'expo-file-system';

/**
 * Deletes `directory` if it exists. `Directory.delete` is synchronous, so a tree of thousands of
 * files is deleted one leaf directory at a time, with a turn of the event loop in between.
 */
export async function deleteDirectoryTree(directory: Directory): Promise<void> {
    if (!directory.exists) {
        return;
    }
    for (const child of directory.list()) {
        if (child instanceof Directory) {
            await deleteDirectoryTree(child);
        }
    }
    directory.delete();
    await new Promise((resolve) => setTimeout(resolve));
}
