// A model-based test. The model is a Map from session id to the values that the user last saved.
import { expect, test } from '@jest/globals';
import { formatIsoTime, getMidpointHour, HOUR_MS, MINUTE_MS } from '@swellback/domain';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import pickBy from 'lodash/pickBy.js';
import { NOW_MS } from '../support/fixtures.js';
import {
    advanceTime,
    createSession,
    createSyncedAccount,
    editSession,
    listStoredKeys,
    reconnectDevice,
    restartOffline,
    setUpStore,
} from '../support/store/harness.js';

setUpStore(() => {});

const VALUE_ARBITRARIES = {
    spotId: fc.constantFrom('spot-1', 'spot-2'),
    startAt: fc
        .integer({ min: 1, max: 2_000 })
        .map((hourCount) => formatIsoTime(NOW_MS - hourCount * HOUR_MS)),
    durationMin: fc.integer({ min: 15, max: 600 }),
    rating: fc.integer({ min: 1, max: 10 }),
    notes: fc.string({ maxLength: 5 }),
};

const sortNewestFirst = (sessions) => orderBy(sessions, ['startAt', 'id'], ['desc', 'desc']);

const listExpectedSessions = (model) => sortNewestFirst([...model.sessionsById.values()]);

const selectSessionId = ({ sessionsById }, index) =>
    [...sessionsById.keys()].at(-1 - (index % sessionsById.size));

const canWrite = (model) => !model.isStorageFull;
const canChangeSession = (model) => canWrite(model) && model.sessionsById.size > 0;

/** After every command, the device shows exactly what the user saved. */
function defineCommand({ name, argument = fc.constant(null), check = () => true, run }) {
    return argument.map((value) => ({
        check,
        toString: () => `${name}(${JSON.stringify(value)})`,
        async run(model, device) {
            await run({ model, device }, value);
            expect(device.getState().sessions).toMatchObject(listExpectedSessions(model));
        },
    }));
}

const COMMANDS = [
    {
        name: 'create',
        argument: fc.record(VALUE_ARBITRARIES),
        check: canWrite,
        run({ model, device }, values) {
            model.createdCount += 1;
            const id = `created-${model.createdCount}`;
            model.sessionsById.set(id, { id, ...values });
            return createSession(device, id, values);
        },
    },
    {
        name: 'edit',
        argument: fc.tuple(fc.nat(3), fc.record(VALUE_ARBITRARIES, { requiredKeys: [] })),
        check: canChangeSession,
        run({ model, device }, [index, values]) {
            const id = selectSessionId(model, index);
            model.sessionsById.set(id, { ...model.sessionsById.get(id), ...values });
            return editSession(device, id, values);
        },
    },
    {
        name: 'delete',
        argument: fc.nat(3),
        check: canChangeSession,
        run({ model, device }, index) {
            const id = selectSessionId(model, index);
            model.sessionsById.delete(id);
            return device.getActions().deleteSession(id);
        },
    },
    {
        name: 'disconnect',
        argument: fc.constantFrom('down', 'unresponsive'),
        run: ({ device }, networkState) => device.setNetworkState(networkState),
    },
    {
        name: 'reconnect',
        argument: fc.nat(400),
        run: ({ device }, durationMs) => reconnectDevice(device, durationMs),
    },
    { name: 'restart', run: ({ device }) => device.restartApp() },
    {
        name: 'dropAcknowledgement',
        run({ device }) {
            device.dropsNextAcknowledgement = true;
        },
    },
    {
        name: 'setStorageFull',
        argument: fc.constantFrom(false, false, true),
        run({ model, device }, isFull) {
            model.isStorageFull = isFull;
            device.storage.isFull = isFull;
        },
    },
    {
        name: 'advanceTime',
        argument: fc.oneof(fc.nat(300), fc.nat(MINUTE_MS)),
        run: (_, durationMs) => advanceTime(durationMs),
    },
].map(defineCommand);

test('device and server converge with nothing lost, duplicated or restored', async () => {
    const commandsArbitrary = fc.commands(COMMANDS, { maxCommands: 60, size: 'max' });
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
        const { server, device } = await createSyncedAccount();
        const entries = server
            .listDocuments('sessions')
            .map(({ id, startAt }) => [id, { id, startAt }]);
        const model = { sessionsById: new Map(entries), createdCount: 0, isStorageFull: false };
        await fc.asyncModelRun(() => ({ model, real: device }), commands);

        device.dropsNextAcknowledgement = false;
        device.storage.isFull = false;
        await reconnectDevice(device, 3 * MINUTE_MS);
        const serverSessions = sortNewestFirst(server.listDocuments('sessions'));
        expect(serverSessions).toMatchObject(listExpectedSessions(model));
        expect(serverSessions.map(({ snapshot }) => snapshot?.time)).toEqual(
            serverSessions.map(getMidpointHour),
        );
        expect(pickBy(device.getState().sessionsBySpotId, 'length')).toEqual(
            groupBy(serverSessions, 'spotId'),
        );

        await restartOffline(device);
        expect(device.getState().sessions).toEqual(serverSessions);
        expect(device.getState().refusedWrites).toEqual([]);
        expect(listStoredKeys(device, 'pendingWrite')).toEqual([]);
    });
    await fc.assert(property, { numRuns: 300 });
});
