import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('shareFile', () => {
    const textFile = {
        name: 'routes.json',
        mimeType: 'application/json',
        uti: 'public.json',
        text: '"Świnica"',
    };

    it('opens the share sheet with a cache file and the type for each platform', async () => {
        await deviceFiles.shareFile(textFile);

        expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'routes.json').uri, {
            mimeType: 'application/json',
            UTI: 'public.json',
        });
    });

    it('replaces the content of an earlier file with the same name', async () => {
        await deviceFiles.shareFile({ ...textFile, text: '"an earlier, longer text"' });

        await deviceFiles.shareFile(textFile);

        expect(await new File(Paths.cache, 'routes.json').text()).toBe('"Świnica"');
    });
});

describe('pickFile', () => {
    async function pickFileWithText(text) {
        const file = new File(Paths.cache, 'picked');
        file.create({ overwrite: true });
        await file.write(text);
        getDocumentAsync.mockResolvedValue({
            canceled: false,
            assets: [{ name: 'routes.txt', uri: file.uri }],
        });
        return deviceFiles.pickFile();
    }

    it('returns null when the picker is cancelled', async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

        expect(await deviceFiles.pickFile()).toBeNull();
    });

    it('requests a copy of the file only on iOS', async () => {
        await pickFileWithText('');

        expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
    });

    it('returns the size in bytes although the picker reports none', async () => {
        expect((await pickFileWithText('łł')).sizeBytes).toBe(4);
    });

    it('reads the content as text', async () => {
        const pickedFile = await pickFileWithText('Ľadový štít');

        expect(await pickedFile.readText()).toBe('Ľadový štít');
    });
});
