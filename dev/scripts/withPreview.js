// Usage: node dev/scripts/withPreview.js COMMAND [ARGUMENT...]
// Runs the command against an exported browser preview and emulators of its own, on free ports,
// with the functions' clock stopped.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { findFreeEmulatorPorts, getEmulatorEnvironment, runWithEmulators } from './emulators.js';
import { findChromiumPath } from './prerequisites.js';
import { exportPreview, runWithStaticServer } from './preview.js';
import { ROOT_DIRECTORY, runCommand, runScript } from './processes.js';

const CLOCK_ENVIRONMENT = { SWELLBACK_FIXED_TIME: '2026-01-13T07:12:00Z' };

await runScript(async (cancelSignal) => {
    const [command, ...commandArguments] = process.argv.slice(2);
    const ports = await findFreeEmulatorPorts();
    const environment = {
        ...getEmulatorEnvironment(ports),
        ...CLOCK_ENVIRONMENT,
        CHROMIUM_PATH: findChromiumPath(),
    };
    const buildDirectory = path.join(ROOT_DIRECTORY, 'dev/build');
    await mkdir(buildDirectory, { recursive: true });
    const previewDirectory = await mkdtemp(path.join(buildDirectory, 'preview-'));
    try {
        await exportPreview(previewDirectory, cancelSignal);
        await runWithEmulators({ ports, environment: CLOCK_ENVIRONMENT }, () =>
            runWithStaticServer(previewDirectory, (previewUrl) =>
                runCommand(command, commandArguments, {
                    cancelSignal,
                    env: { ...environment, PREVIEW_URL: previewUrl },
                }),
            ),
        );
    } finally {
        await rm(previewDirectory, { recursive: true, force: true });
    }
});
