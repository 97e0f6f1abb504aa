import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST } from './emulators.js';
import { ROOT_DIRECTORY, runCommand } from './processes.js';

/** Expo serves dev/public as it is, which is how the browser gets Skia's WebAssembly build. */
export async function copyCanvasKit() {
    const sourceDirectory = path.join(ROOT_DIRECTORY, 'node_modules/canvaskit-wasm/bin/full');
    await cp(sourceDirectory, path.join(ROOT_DIRECTORY, 'dev/public'), { recursive: true });
}

export async function exportPreview(outputDirectory, cancelSignal) {
    await copyCanvasKit();
    await runCommand('expo', ['export', '--platform=web', `--output-dir=${outputDirectory}`], {
        cwd: path.join(ROOT_DIRECTORY, 'dev'),
        cancelSignal,
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

/** Serves `directory` on a free port while `runTask(url)` runs. */
export async function runWithStaticServer(directory, runTask) {
    const server = createServer(sirv(directory)).listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    try {
        await runTask(`http://${LOOPBACK_HOST}:${server.address().port}`);
    } finally {
        server.close();
    }
}
