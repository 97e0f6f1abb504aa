// Run as a process of its own. Prints, as JSON, the cost of importing the production entry and of
// the first use of each large data set, with the data sets that are loaded after each step.
import filesystem from 'node:fs/promises';
import { Session } from 'node:inspector';
import { syncBuiltinESMExports } from 'node:module';
import { mock } from 'node:test';

const readFileSpy = mock.method(filesystem, 'readFile');
syncBuiltinESMExports();

/** The debugger reports every script that is already compiled when it is enabled. */
function listLoadedFiles() {
    const urls = readFileSpy.mock.calls.map((call) => String(call.arguments[0]));
    const session = new Session();
    session.connect();
    session.on('Debugger.scriptParsed', ({ params }) => urls.push(params.url));
    session.post('Debugger.enable');
    session.disconnect();
    return urls;
}

async function measureStep(runStep) {
    const startMs = performance.now();
    await runStep();
    const timeMs = Math.round(performance.now() - startMs);
    const memoryMb = Math.round(process.memoryUsage.rss() / 2 ** 20);
    const urls = listLoadedFiles();
    return {
        timeMs,
        memoryMb,
        hasTideDatabase: urls.some((url) => url.includes('tide-database')),
        hasPlaceIndex: urls.some((url) => url.endsWith('places.json')),
    };
}

const steps = {
    coldStart: await measureStep(() => import('../../functions/index.js')),
    firstTideLookup: await measureStep(() => import('@neaps/tide-database')),
    firstPlaceSearch: await measureStep(async () =>
        (await import('../../functions/places/index.js')).searchPlaces('nazare'),
    ),
};
console.log(JSON.stringify(steps));
