// Exports the phone bundles, and fails if a production bundle contains dev or test code.
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY, runCommand, runScript, SetupError } from './processes.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\//;

function exportBundles(projectDirectory, cancelSignal) {
    const platformArguments = PLATFORMS.map((platform) => `--platform=${platform}`);
    // The Hermes compiler has no build for Linux on Arm; native builds compile the bytecode.
    return runCommand(
        'expo',
        [
            'export',
            ...platformArguments,
            '--no-bytecode',
            '--source-maps',
            `--output-dir=${OUTPUT_DIRECTORY}`,
        ],
        {
            cwd: path.join(ROOT_DIRECTORY, projectDirectory),
            cancelSignal,
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    );
}

async function checkProductionBundle(platform) {
    const directory = path.join(ROOT_DIRECTORY, OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const bundlePath = path.join(
        directory,
        (await readdir(directory)).find((name) => name.endsWith('.js')),
    );
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    if (!sources.includes('/app/App.jsx')) {
        throw new SetupError(
            `The ${platform} source map does not list /app/App.jsx, so it cannot be checked.`,
        );
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0) {
        throw new SetupError(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
    }
    const sizeMb = ((await stat(bundlePath)).size / 1e6).toFixed(2);
    console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
}

await runScript(async (cancelSignal) => {
    await exportBundles('.', cancelSignal);
    for (const platform of PLATFORMS) {
        await checkProductionBundle(platform);
    }
    await exportBundles('dev', cancelSignal);
    console.log('The dev entry bundles for both phones.');
});
