// A task is a generator that yields between chunks of work and returns its result, so that the
// same code runs synchronously or cooperatively.

export const CHUNK_SIZE = 200;

/** A task that maps `items` with `mapItem`. */
export function* mapInChunks(items, mapItem) {
    const results = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
        results.push(...items.slice(startIndex, startIndex + CHUNK_SIZE).map(mapItem));
        yield;
    }
    return results;
}

export function runTask(task) {
    let step = task.next();
    while (!step.done) {
        step = task.next();
    }
    return step.value;
}

export async function runTaskInChunks(task) {
    let step = task.next();
    while (!step.done) {
        // A timer, unlike a microtask, lets rendering and touch events run.
        await new Promise((resolve) => setTimeout(resolve, 0));
        step = task.next();
    }
    return step.value;
}
