import { AppError, ERROR_REASONS } from '@swellback/domain';
import { COLLECTION_NAMES } from '../../../store/documentCache.js';
import { buildForecast, buildSnapshot, buildUser } from '../fixtures.js';
import { buildSpotDocuments, PREMIUM_PLAN } from '../serverDocuments.js';

/** Returns `handler(uid, data)` by callable name, as docs/data-model.md describes each. */
export function createCallableHandlers(server) {
    function getSpot(spotId) {
        const spot = server.getDocument('spots', spotId);
        if (!spot) {
            throw new AppError(ERROR_REASONS.spotNotFound, `No spot has id ${spotId}`);
        }
        return spot;
    }

    function deleteDocuments(isMatch) {
        COLLECTION_NAMES.forEach((name) =>
            server
                .listIds(name)
                .filter((id) => isMatch(server.getDocument(name, id)))
                .forEach((id) => server.setDocument(name, id, null)),
        );
    }

    function deleteAccount(uid) {
        deleteDocuments((document) => document.uid === uid);
        server.uidsByIdToken.forEach(
            (tokenUid, idToken) => tokenUid === uid && server.uidsByIdToken.delete(idToken),
        );
    }

    return {
        deleteAccount,

        createUserProfile(uid, preferences) {
            const storedUser = server.getDocument('users', uid);
            if (storedUser?.deletionStartedAt) {
                deleteAccount(uid);
                throw new AppError(ERROR_REASONS.accountMissing, `Account ${uid} was deleted`);
            }
            const user = storedUser ?? buildUser({ uid, activeSpotIds: [], ...preferences });
            server.setDocument('users', uid, user);
            return { user, isNewUser: !storedUser };
        },

        createSpot(uid, { spotId, ...fields }) {
            if (!server.getDocument('spots', spotId)) {
                server.writeDocuments(buildSpotDocuments({ id: spotId, uid, ...fields }));
            }
            return { spot: getSpot(spotId) };
        },

        moveSpot(uid, { spotId, ...point }) {
            server.setDocument('spots', spotId, { ...getSpot(spotId), ...point });
            return { spot: getSpot(spotId) };
        },

        deleteSpot: (uid, { spotId }) =>
            deleteDocuments((document) => [document.id, document.spotId].includes(spotId)),

        getForecast: (uid, { spotId }) =>
            buildForecast({ spot: getSpot(spotId), nowMs: server.clock.getNowMs() }),

        /** `source.tide` is the spot's id, which shows which spot a snapshot was fetched for. */
        getSnapshots(uid, { spotId, times }) {
            const source = { ...buildSnapshot().source, tide: getSpot(spotId).id };
            return { snapshots: times.map((time) => buildSnapshot({ time, source })) };
        },

        setAlertEnabled: (uid, { spotId, enabled }) =>
            server.updateDocument('alertRules', spotId, { enabled }),

        setPushToken: (uid, { pushToken }) => server.updateDocument('users', uid, { pushToken }),

        syncEntitlement(uid) {
            const plan = server.subscriberUids.has(uid)
                ? PREMIUM_PLAN
                : { plan: 'free', planExpiresAt: null };
            server.updateDocument('users', uid, plan);
            return plan;
        },
    };
}
