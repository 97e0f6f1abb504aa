import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo, the Firebase CLI and Google's auth library from making network requests. */
const OFFLINE_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
};

/** A problem with the machine's set-up, reported as one sentence with no stack trace. */
export class SetupError extends Error {}

/** Starts `command` in the project root. `options` are execa's. */
export function runCommand(command, commandArguments, options = {}) {
    return execa(command, commandArguments, {
        cwd: ROOT_DIRECTORY,
        preferLocal: true,
        stdio: 'inherit',
        ...options,
        env: { ...OFFLINE_ENVIRONMENT, ...options.env },
    });
}

/**
 * Runs `runMain(cancelSignal)` as the script's body. SIGINT and SIGTERM abort `cancelSignal`
 * instead of ending the process, so that `finally` blocks stop the child processes.
 */
export async function runScript(runMain) {
    const controller = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signalName, () => controller.abort());
    }
    try {
        await runMain(controller.signal);
    } catch (error) {
        if (!controller.signal.aborted) {
            console.error(
                error instanceof SetupError ? error.message : (error.shortMessage ?? error),
            );
        }
        process.exitCode = 1;
    }
}
