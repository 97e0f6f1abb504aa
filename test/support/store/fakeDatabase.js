const buildSessionWrite = (operation, documentId, fields) => ({
    collectionName: 'sessions',
    documentId,
    operation,
    fields,
});

/**
 * Stands in for services/database.js over one run of the Firestore SDK: an unanswered write stays
 * in memory, per user, and is sent again after each reconnection; a listener reports only a
 * change of data or of connection. `sendRequest(name, handler)` performs a one-off request.
 */
export function createFakeDatabase({ server, device, sendRequest }) {
    const mutations = new Set();
    const subscriptions = new Set();
    let exchangeTimer = null;

    const listOwnMutations = () => [...mutations].filter(({ uid }) => uid === device.authUid);

    const hasUnansweredWrite = (id) =>
        listOwnMutations().some(({ writes }) => writes.some((write) => write.documentId === id));

    function sendMutation(mutation) {
        let settleMutation = mutation.resolve;
        try {
            server.commitWrites(mutation.uid, mutation.writes);
        } catch (error) {
            settleMutation = () => mutation.reject(error);
        }
        if (device.dropsNextAcknowledgement) {
            device.dropsNextAcknowledgement = false;
            device.networkState = 'unresponsive';
        } else {
            mutations.delete(mutation);
            settleMutation();
        }
    }

    function deliverChanges(subscription) {
        const { target, listeners, changedIds, resultIds } = subscription;
        const documentsById = {};
        let latestUpdateMs = 0;
        for (const id of [...changedIds].filter((changedId) => !hasUnansweredWrite(changedId))) {
            changedIds.delete(id);
            const record = server.getRecord(target.collectionName, id);
            if (record?.document.uid === target.uid && record.updatedAtMs > target.updatedAfterMs) {
                resultIds.add(id);
                documentsById[id] = JSON.parse(JSON.stringify(record.document));
                latestUpdateMs = Math.max(latestUpdateMs, record.updatedAtMs);
            } else if (resultIds.delete(id)) {
                documentsById[id] = null;
            }
        }
        if (!subscription.isCurrent || Object.keys(documentsById).length > 0) {
            subscription.isCurrent = true;
            // A document listener always reports its document.
            if (target.collectionName === 'users') {
                documentsById[target.uid] = server.getDocument('users', target.uid);
            }
            const getAllIds = target.updatedAfterMs ? null : () => [...resultIds];
            listeners.onChange({ documentsById, latestUpdateMs, getAllIds });
        }
    }

    function scheduleExchange() {
        const isUp = () => device.networkState === 'up';
        exchangeTimer ??= setTimeout(() => {
            listOwnMutations().forEach((mutation) => isUp() && sendMutation(mutation));
            exchangeTimer = null;
            // The SDK calls listeners from a timer, after it has settled the write's promise.
            setTimeout(() =>
                subscriptions.forEach((subscription) => isUp() && deliverChanges(subscription)),
            );
        }, device.latencyMs);
    }

    function disconnectListeners() {
        subscriptions.forEach((subscription) => {
            subscription.isCurrent = false;
            subscription.listeners.onDisconnect();
        });
    }

    function recordServerChange(collectionName, id) {
        subscriptions.forEach(
            ({ target, changedIds }) =>
                target.collectionName === collectionName && changedIds.add(id),
        );
        scheduleExchange();
    }
    server.changeListeners.add(recordServerChange);

    const enqueueMutation = (writes) =>
        new Promise((resolve, reject) => {
            mutations.add({ uid: device.authUid, writes, resolve, reject });
            scheduleExchange();
        });

    const database = {
        subscribeToCollection(target, listeners) {
            const changedIds = new Set(server.listIds(target.collectionName));
            const subscription = { target, listeners, changedIds, resultIds: new Set() };
            device.requests.push({ name: 'subscribeToCollection', data: target });
            subscriptions.add(subscription);
            scheduleExchange();
            return () => subscriptions.delete(subscription);
        },

        async commitWrite(write) {
            device.requestHooks.commitWrite?.(write);
            await enqueueMutation([write]);
        },

        createSessions: (sessions) =>
            enqueueMutation(
                sessions.map((session) => buildSessionWrite('create', session.id, session)),
            ),

        updateSessions: (sessionIds, getFields) =>
            sendRequest('updateSessions', (uid) => {
                const readSessions = () =>
                    sessionIds.map((id) => server.getDocument('sessions', id));
                const writes = readSessions()
                    .filter(Boolean)
                    .map((session) => buildSessionWrite('update', session.id, getFields(session)))
                    .filter((write) => write.fields);
                server.commitWrites(uid, writes);
                return readSessions();
            }),

        countSessions: () =>
            sendRequest(
                'countSessions',
                (uid) =>
                    server.listDocuments('sessions').filter((session) => session.uid === uid)
                        .length,
            ),

        async resetConnection() {
            disconnectListeners();
            scheduleExchange();
        },
    };

    function terminateClient() {
        server.changeListeners.delete(recordServerChange);
        mutations.clear();
        subscriptions.clear();
    }

    return { database, scheduleExchange, disconnectListeners, terminateClient };
}
