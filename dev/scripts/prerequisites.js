import getPort from 'get-port';
import which from 'which';
import { SetupError } from './processes.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command) {
    return which.sync(command, { nothrow: true });
}

export function assertEmulatorPrerequisites() {
    if (!findExecutable('java')) {
        throw new SetupError('Java is not on PATH; the Firestore emulator needs a JDK.');
    }
    if (!findExecutable('firebase')) {
        throw new SetupError(
            'The Firebase CLI is not on PATH; install it with `npm install -g firebase-tools`.',
        );
    }
}

export function findChromiumPath() {
    const chromiumPath =
        process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
    if (!chromiumPath) {
        throw new SetupError('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
    }
    return chromiumPath;
}

/** `ports` maps a service name to its port. */
export async function assertPortsAvailable(ports) {
    for (const [serviceName, port] of Object.entries(ports)) {
        if ((await getPort({ port })) !== port) {
            throw new SetupError(
                `Port ${port} (${serviceName}) is in use; stop the program that holds it.`,
            );
        }
    }
}
