import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** firebase-admin does not export this class. Building a query opens no connection. */
const AggregateQuery = new Firestore().collection('sessions').count().constructor;

const INDEX_ENTRIES_PER_READ = 1000;

/** A query is billed for at least one read; a document snapshot has no `size`. */
const countSnapshotReads = (snapshot) => Math.max(1, snapshot.size ?? 1);

const READ_METHODS = [
    [Firestore, 'getAll', (snapshots) => snapshots.length],
    [Transaction, 'getAll', (snapshots) => snapshots.length],
    [Transaction, 'get', countSnapshotReads],
    [Query, 'get', countSnapshotReads],
    [
        AggregateQuery,
        'get',
        (snapshot) => Math.max(1, Math.ceil(snapshot.data().count / INDEX_ENTRIES_PER_READ)),
    ],
];

/** Document references and transactions write through a WriteBatch. */
const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'];

/** Passes each result of a method through `mapResult`. Returns a function that restores it. */
function interceptMethod({ prototype }, methodName, mapResult) {
    const originalMethod = prototype[methodName];
    prototype[methodName] = function (...methodArguments) {
        return mapResult(originalMethod.apply(this, methodArguments));
    };
    return () => {
        prototype[methodName] = originalMethod;
    };
}

/** Returns the `{ readCount, writeCount }` that Firestore would bill for `runTask()`. */
export async function measureFirestoreUsage(runTask) {
    const usage = { readCount: 0, writeCount: 0 };
    const restoreFunctions = [
        ...READ_METHODS.map(([sdkClass, methodName, countReads]) =>
            interceptMethod(sdkClass, methodName, async (pendingResult) => {
                const result = await pendingResult;
                usage.readCount += countReads(result);
                return result;
            }),
        ),
        ...WRITE_METHOD_NAMES.map((methodName) =>
            interceptMethod(WriteBatch, methodName, (batch) => {
                usage.writeCount += 1;
                return batch;
            }),
        ),
    ];
    try {
        await runTask();
        return usage;
    } finally {
        restoreFunctions.forEach((restoreMethod) => restoreMethod());
    }
}
