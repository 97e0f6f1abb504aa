import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import mapValues from 'lodash/mapValues.js';
import { DEFAULT_EMULATOR_PORTS, DEV_PROJECT_ID } from '../project.js';
import { assertEmulatorPrerequisites } from './prerequisites.js';
import { ROOT_DIRECTORY, runCommand, SetupError } from './processes.js';

export const LOOPBACK_HOST = '127.0.0.1';

const READY_MESSAGE = 'All emulators ready';

export async function findFreeEmulatorPorts() {
    const ports = {};
    for (const serviceName of Object.keys(DEFAULT_EMULATOR_PORTS)) {
        ports[serviceName] = await getPort();
    }
    return ports;
}

/** Returns the variables that point the Admin SDK and the tests at the emulators. */
export function getEmulatorEnvironment(ports) {
    return {
        GCLOUD_PROJECT: DEV_PROJECT_ID,
        METADATA_SERVER_DETECTION: 'none',
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
        FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    };
}

/** The CLI takes addresses only from a config file, which must be in the project root. */
async function writeEmulatorConfig({ host, ports }) {
    const baseConfigPath = path.join(ROOT_DIRECTORY, 'firebase.dev.json');
    const config = JSON.parse(await readFile(baseConfigPath, 'utf8'));
    const { firestoreWebsocket, ...servicePorts } = ports;
    Object.assign(
        config.emulators,
        mapValues(servicePorts, (port) => ({ host, port })),
    );
    config.emulators.firestore.websocketPort = firestoreWebsocket;
    const configPath = path.join(ROOT_DIRECTORY, `firebase.${process.pid}.local.json`);
    await writeFile(configPath, JSON.stringify(config));
    return configPath;
}

function waitUntilReady(emulatorProcess) {
    return new Promise((resolve, reject) => {
        let output = '';
        const appendOutput = (chunk) => {
            output += chunk;
            if (output.includes(READY_MESSAGE)) {
                emulatorProcess.all.off('data', appendOutput);
                resolve();
            }
        };
        emulatorProcess.all.on('data', appendOutput);
        emulatorProcess.then(() =>
            reject(new SetupError(`The Firebase emulators did not start:\n${output}`)),
        );
    });
}

/**
 * Starts the emulators, awaits `runTask()`, then stops them.
 * `environment` reaches the functions in dev/functions.
 */
export async function runWithEmulators(options, runTask) {
    const {
        ports,
        environment,
        host = LOOPBACK_HOST,
        emulatorNames = ['auth', 'firestore', 'functions'],
    } = options;
    assertEmulatorPrerequisites();
    console.log('Starting the Firebase emulators…');
    const configPath = await writeEmulatorConfig({ host, ports });
    // The CLI finds running emulators through a file in TMPDIR; a private one isolates this run.
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'swellback-'));
    const emulatorProcess = runCommand(
        'firebase',
        [
            'emulators:start',
            `--only=${emulatorNames.join(',')}`,
            `--project=${DEV_PROJECT_ID}`,
            `--config=${configPath}`,
        ],
        {
            stdio: ['ignore', 'pipe', 'pipe'],
            all: true,
            buffer: false,
            reject: false,
            // A second SIGINT, from the terminal, would make the CLI exit without stopping Java.
            detached: true,
            env: { TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '60', ...environment },
        },
    );
    try {
        await waitUntilReady(emulatorProcess);
        return await runTask();
    } finally {
        emulatorProcess.kill('SIGINT');
        await emulatorProcess;
        await rm(configPath);
        await rm(temporaryDirectory, { recursive: true, force: true });
    }
}
