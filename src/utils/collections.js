// Lookup tables from arrays. Hermes has no Map.groupBy.

export function groupBy(items, getKey) {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (groups.has(key)) {
            groups.get(key).push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

export function indexBy(items, getKey) {
    const index = new Map();
    for (const item of items) {
        index.set(getKey(item), item);
    }
    return index;
}

/** Returns true if any key of `changes` has another value in `record`. */
export function hasChanges(record, changes) {
    return Object.keys(changes).some((key) => record[key] !== changes[key]);
}
