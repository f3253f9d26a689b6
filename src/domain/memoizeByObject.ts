/**
 * Caches `compute(key)` for the lifetime of `key`. Indexes over the immutable trail network use
 * this, so that each is built when it is first needed and not at start-up.
 */
export function memoizeByObject<Key extends object, Value extends object>(
    compute: (key: Key) => Value,
): (key: Key) => Value {
    const cache = new WeakMap<Key, Value>();
    return (key) => {
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(key);
            cache.set(key, value);
        }
        return value;
    };
}
