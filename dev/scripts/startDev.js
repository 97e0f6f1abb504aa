// Usage: npm run dev -- [--live] [--lan] [--replay FILE]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createDevClock } from '../clock.js';
import { DEFAULT_EMULATOR_PORTS } from '../project.js';
import { createFakeProviderFetch } from '../provider/index.js';
import { getEmulatorFirestore, seedTestLogins } from '../seed/index.js';
import { getEmulatorEnvironment, LOOPBACK_HOST, runWithEmulators } from './emulators.js';
import { assertPortsAvailable } from './prerequisites.js';
import { copyCanvasKit } from './preview.js';
import { runCommand, runScript, SetupError } from './processes.js';

const EXPO_PORT = 8081;
const OPTIONS = { live: { type: 'boolean' }, lan: { type: 'boolean' }, replay: { type: 'string' } };

const clock = createDevClock();

/** Returns the provider for seeding, the variables that select it for the functions, and its label. */
function selectProvider({ live, replay }) {
    if (live && replay) {
        throw new Error('Options --live and --replay cannot be combined.');
    }
    if (live) {
        return { fetch, environment: { SWELLBACK_LIVE_PROVIDER: '1' }, label: 'Live data' };
    }
    const replayFile = replay && path.resolve(replay);
    return {
        fetch: createFakeProviderFetch({ clock, replayFile }),
        environment: { SWELLBACK_REPLAY_FILE: replayFile },
        label: replay ? 'Replayed data' : 'Sample data',
    };
}

function readOptions() {
    try {
        const { values } = parseArgs({ options: OPTIONS });
        return { isLan: values.lan, provider: selectProvider(values) };
    } catch (error) {
        throw new SetupError(error.message);
    }
}

await runScript(async (cancelSignal) => {
    const { isLan, provider } = readOptions();
    const ports = DEFAULT_EMULATOR_PORTS;
    await assertPortsAvailable({ ...ports, expo: EXPO_PORT });
    await copyCanvasKit();
    Object.assign(process.env, getEmulatorEnvironment(ports));

    const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
    await runWithEmulators({ ports, host, environment: provider.environment }, async () => {
        console.log('Seeding the test logins…');
        await seedTestLogins({ clock, fetch: provider.fetch });
        await getEmulatorFirestore().terminate();
        console.log(
            `Browser preview: http://localhost:${EXPO_PORT}. Server log: firebase-debug.log.`,
        );
        await runCommand(
            'expo',
            ['start', 'dev', `--port=${EXPO_PORT}`, isLan ? '--lan' : '--localhost'],
            {
                cancelSignal,
                env: { EXPO_PUBLIC_DATA_LABEL: provider.label },
            },
        );
    });
});
