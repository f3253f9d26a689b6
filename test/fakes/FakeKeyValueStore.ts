import type { KeyValueStore } from '../../src/storage/JsonStorage';

export class FakeKeyValueStore implements KeyValueStore {
    readonly values: Map<string, string>;
    readonly unreadableKeys = new Set<string>();
    isFull = false;

    constructor(entries: [key: string, text: string][] = []) {
        this.values = new Map(entries);
    }

    async getItem(key: string) {
        if (this.unreadableKeys.has(key)) {
            throw new Error(`key "${key}" is unreadable`);
        }
        return this.values.get(key) ?? null;
    }

    async setItem(key: string, value: string) {
        if (this.isFull) {
            throw new Error('database or disk is full');
        }
        this.values.set(key, value);
    }

    async removeItem(key: string) {
        this.values.delete(key);
        this.unreadableKeys.delete(key);
    }

    async getAllKeys() {
        return [...this.values.keys()];
    }
}
