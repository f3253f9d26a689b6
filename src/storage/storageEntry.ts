import type { z } from 'zod';

export type StorageEntryName =
    'settings' | 'routes' | 'plan' | 'recentPoints' | 'feedback' | 'hike';

export interface DecodedValue<Value> {
    value: Value;
    /** True when `value` lacks part of the stored data. */
    isDamaged: boolean;
}

/** One JSON value under one versioned key. */
export interface StorageEntry<Value> {
    name: StorageEntryName;
    version: number;
    defaultValue: Value;
    decode(json: unknown): DecodedValue<Value>;
}

export function getStorageKey({ name, version }: StorageEntry<unknown>): string {
    return `limba/${name}/v${version}`;
}

/** An entry that is valid as a whole, or else gives `defaultValue`. */
export function createValueEntry<Value>({
    name,
    version,
    schema,
    defaultValue,
}: {
    name: StorageEntryName;
    version: number;
    schema: z.ZodType<Value>;
    defaultValue: Value;
}): StorageEntry<Value> {
    return {
        name,
        version,
        defaultValue,
        decode(json) {
            const result = schema.safeParse(json);
            return {
                value: result.success ? result.data : defaultValue,
                isDamaged: !result.success,
            };
        },
    };
}

/** An array entry whose items are validated one by one, so an invalid item discards no other. */
export function createListEntry<Item>({
    name,
    version,
    itemSchema,
}: {
    name: StorageEntryName;
    version: number;
    itemSchema: z.ZodType<Item>;
}): StorageEntry<Item[]> {
    return {
        name,
        version,
        defaultValue: [],
        decode(json) {
            if (!Array.isArray(json)) {
                return { value: [], isDamaged: true };
            }
            const items = json
                .map((item) => itemSchema.safeParse(item))
                .filter((result) => result.success)
                .map((result) => result.data);
            return { value: items, isDamaged: items.length < json.length };
        },
    };
}
