import { expect } from '@playwright/test';
import { DAY_MS, formatIsoTime, getMidpointHour } from '@swellback/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { createDevClock } from '../../../dev/clock.js';
import { createDevServices } from '../../../dev/functions/createDevServices.js';
import { getEntitlementReference } from '../../../dev/functions/fakeServices.js';
import { createFakeProviderFetch } from '../../../dev/provider/index.js';
import { createUserProfile } from '../../../functions/account/profile.js';
import { syncEntitlement } from '../../../functions/account/syncEntitlement.js';
import { createSpot } from '../../../functions/spots/createSpot.js';
import { deleteSpot } from '../../../functions/spots/deleteSpot.js';
import { buildSession, buildTideModel, METRIC_UNITS } from '../../support/fixtures.js';
import { convertTimesToDates } from '../../support/serverDocuments.js';
import { firestore, FIXED_TIME, listDocuments } from './backend.js';

const PREFERENCES = { units: METRIC_UNITS, timezone: 'Europe/Athens', uses24HourClock: true };

const clock = createDevClock(FIXED_TIME);
const services = createDevServices({ clock, fetch: createFakeProviderFetch({ clock }) });

/** A given tide model spares each worker the loading of the tide database. */
const resolveSpotLocation = (point) =>
    services.forecastService.resolveSpotLocation({ ...point, tideModel: buildTideModel() });

/** Arranges and inspects one account on the server, without the app. */
export class ServerAccount {
    #lastCreatedAtMs = clock.getNowMs() - 365 * DAY_MS;

    constructor(uid) {
        this.uid = uid;
    }

    /** Returns the profile, which the first call creates. */
    async loadProfile() {
        return (await createUserProfile(services, this, PREFERENCES)).user;
    }

    /** Spots are dated a day apart, so that their order is defined under the stopped clock. */
    async addSpot(details) {
        this.#lastCreatedAtMs += DAY_MS;
        const spotServices = {
            ...services,
            clock: createDevClock(formatIsoTime(this.#lastCreatedAtMs)),
            forecastService: { resolveSpotLocation },
        };
        const input = { spotId: randomUUID(), notes: '', facingDeg: 270, ...details };
        return (await createSpot(spotServices, await this.loadProfile(), input)).spot;
    }

    /** By default a session is ready, rated 10, and starts on 14 October 2025 at 07:00 UTC. */
    async addSessions(overridesList) {
        const sessions = overridesList.map((overrides) =>
            buildSession({ id: randomUUID(), uid: this.uid, ...overrides }),
        );
        const batch = firestore.batch();
        sessions.forEach((session) =>
            batch.set(firestore.doc(`sessions/${session.id}`), {
                updatedAt: FieldValue.serverTimestamp(),
                ...convertTimesToDates(session),
                snapshot: { ...session.snapshot, time: getMidpointHour(session) },
            }),
        );
        await batch.commit();
        return sessions;
    }

    async addSession(spot, overrides) {
        return (await this.addSessions([{ spotId: spot.id, ...overrides }]))[0];
    }

    async fetchSnapshot(spot, time) {
        return (await services.forecastService.getSnapshots(spot, [time]))[0];
    }

    /** Adds a session rated 10 whose conditions equal those of Thursday 10:00 UTC. */
    async addMatchingSession(spot) {
        const snapshot = await this.fetchSnapshot(spot, '2026-01-15T10:00:00.000Z');
        return this.addSession(spot, { snapshot });
    }

    deleteSpot(spot) {
        return deleteSpot(services, this, { spotId: spot.id });
    }

    /** Changes the store's record only; `status` is 'active', 'expired' or 'error'. */
    setEntitlementStatus(status) {
        return getEntitlementReference(firestore, this.uid).set({ status });
    }

    async grantPremium() {
        await this.setEntitlementStatus('active');
        await syncEntitlement(services, await this.loadProfile());
    }

    listDocuments(collectionName) {
        return listDocuments(collectionName, this.uid);
    }

    /** Waits until the account's documents in the collection match `expectedDocuments`. */
    expectDocuments(collectionName, expectedDocuments) {
        return expect
            .poll(() => this.listDocuments(collectionName))
            .toMatchObject(expectedDocuments);
    }
}
