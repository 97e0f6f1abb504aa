// Usage: node dev/scripts/withEmulators.js COMMAND [ARGUMENT...]
// Runs the command against Auth and Firestore emulators of its own, on free ports.
import { findFreeEmulatorPorts, getEmulatorEnvironment, runWithEmulators } from './emulators.js';
import { runCommand, runScript } from './processes.js';

await runScript(async (cancelSignal) => {
    const [command, ...commandArguments] = process.argv.slice(2);
    const ports = await findFreeEmulatorPorts();
    await runWithEmulators({ ports, emulatorNames: ['auth', 'firestore'] }, () =>
        runCommand(command, commandArguments, { cancelSignal, env: getEmulatorEnvironment(ports) }),
    );
});
