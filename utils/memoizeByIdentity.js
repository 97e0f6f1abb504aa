/**
 * Caches the latest result of `computeResult` for each first argument, which must be an object.
 * The other arguments are compared by identity. An entry is collected with its first argument.
 */
export function memoizeByIdentity(computeResult) {
    const entries = new WeakMap();
    return (key, ...otherArguments) => {
        const entry = entries.get(key);
        if (entry?.otherArguments.every((value, index) => value === otherArguments[index])) {
            return entry.result;
        }
        const result = computeResult(key, ...otherArguments);
        entries.set(key, { otherArguments, result });
        return result;
    };
}
