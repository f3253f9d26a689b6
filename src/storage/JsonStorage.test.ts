import { z } from 'zod';

import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { JsonStorage } from './JsonStorage';
import { createListEntry } from './storageEntry';

const KEY = 'limba/routes/v1';
const entry = createListEntry({ name: 'routes', version: 1, itemSchema: z.number() });

function createStorage(storedText?: string) {
    const keyValueStore = new FakeKeyValueStore();
    if (storedText !== undefined) {
        keyValueStore.values.set(KEY, storedText);
    }
    return { keyValueStore, storage: new JsonStorage(keyValueStore) };
}

describe('intact value', () => {
    it('returns the default for a missing key', async () => {
        const { storage } = createStorage();

        expect(await storage.readValue(entry)).toEqual({ value: [], isDamaged: false });
    });

    it('writes JSON under the versioned key', async () => {
        const { storage, keyValueStore } = createStorage();
        await storage.readValue(entry);

        await storage.writeValue(entry, [1, 2]);

        expect(keyValueStore.values).toEqual(new Map([[KEY, '[1,2]']]));
    });
});

describe('damaged value', () => {
    it.each(['[1,2', '', 'null', '{}'])('returns the default for the text %j', async (text) => {
        const { storage } = createStorage(text);

        expect(await storage.readValue(entry)).toEqual({ value: [], isDamaged: true });
    });

    it('keeps the valid items of a list', async () => {
        const { storage } = createStorage('[1,"two",3]');

        expect(await storage.readValue(entry)).toEqual({ value: [1, 3], isDamaged: true });
    });

    it('keeps the damaged text after a later write', async () => {
        const { storage, keyValueStore } = createStorage('[1,2');
        await storage.readValue(entry);

        await storage.writeValue(entry, [3]);

        expect(keyValueStore.values.get(`${KEY}/recovery/1`)).toBe('[1,2');
    });

    it('does not overwrite an earlier recovery copy', async () => {
        const { storage, keyValueStore } = createStorage('[1');
        await storage.readValue(entry);
        keyValueStore.values.set(KEY, '[2');

        await storage.readValue(entry);

        expect(Object.fromEntries(keyValueStore.values)).toMatchObject({
            [`${KEY}/recovery/1`]: '[1',
            [`${KEY}/recovery/2`]: '[2',
        });
    });

    it('leaves the key unwritable when the recovery copy fails', async () => {
        const { storage, keyValueStore } = createStorage('[1,2');
        keyValueStore.isFull = true;

        await expect(storage.readValue(entry)).rejects.toThrow('disk is full');

        expect(storage.isWritable(entry)).toBe(false);
    });
});

describe('failed read', () => {
    async function createStorageAfterFailedRead() {
        const { storage, keyValueStore } = createStorage('[1]');
        keyValueStore.unreadableKeys.add(KEY);
        await expect(storage.readValue(entry)).rejects.toThrow('unreadable');
        return { storage, keyValueStore };
    }

    it('refuses a write', async () => {
        const { storage } = await createStorageAfterFailedRead();

        await expect(storage.writeValue(entry, [2])).rejects.toThrow('not writable');
    });

    it('allows a write after a successful read', async () => {
        const { storage, keyValueStore } = await createStorageAfterFailedRead();
        keyValueStore.unreadableKeys.clear();

        await storage.readValue(entry);

        expect(storage.isWritable(entry)).toBe(true);
    });

    it('allows a write after a reset', async () => {
        const { storage } = await createStorageAfterFailedRead();

        await storage.resetValue(entry);

        expect(storage.isWritable(entry)).toBe(true);
    });
});
