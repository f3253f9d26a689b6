import { type DecodedValue, getStorageKey, type StorageEntry } from './storageEntry';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

function decodeText<Value>(entry: StorageEntry<Value>, text: string): DecodedValue<Value> {
    try {
        return entry.decode(JSON.parse(text));
    } catch {
        return { value: entry.defaultValue, isDamaged: true };
    }
}

/** Stores JSON values, and never overwrites text that it has neither loaded nor copied. */
export class JsonStorage {
    private readonly writableKeys = new Set<string>();

    constructor(private readonly keyValueStore: KeyValueStore) {}

    /**
     * Damaged text is copied to a recovery key and then replaced with its valid part.
     * Rejects, and leaves the key unwritable, when the read or that copy fails.
     */
    async readValue<Value>(entry: StorageEntry<Value>): Promise<DecodedValue<Value>> {
        const key = getStorageKey(entry);
        const text = await this.keyValueStore.getItem(key);
        if (text === null) {
            this.writableKeys.add(key);
            return { value: entry.defaultValue, isDamaged: false };
        }
        const decoded = decodeText(entry, text);
        if (decoded.isDamaged) {
            await this.copyToRecoveryKey(key, text);
            await this.keyValueStore.setItem(key, JSON.stringify(decoded.value));
        }
        this.writableKeys.add(key);
        return decoded;
    }

    isWritable(entry: StorageEntry<unknown>): boolean {
        return this.writableKeys.has(getStorageKey(entry));
    }

    async writeValue<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
        const key = getStorageKey(entry);
        if (!this.isWritable(entry)) {
            throw new Error(`key "${key}" is not writable until it has been read or reset`);
        }
        await this.keyValueStore.setItem(key, JSON.stringify(value));
    }

    async resetValue(entry: StorageEntry<unknown>): Promise<void> {
        const key = getStorageKey(entry);
        await this.keyValueStore.removeItem(key);
        this.writableKeys.add(key);
    }

    private async copyToRecoveryKey(key: string, text: string): Promise<void> {
        const prefix = `${key}/recovery/`;
        const allKeys = await this.keyValueStore.getAllKeys();
        const copyCount = allKeys.filter((existingKey) => existingKey.startsWith(prefix)).length;
        await this.keyValueStore.setItem(`${prefix}${copyCount + 1}`, text);
    }
}
