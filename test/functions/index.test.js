import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createFunctions } from '../../functions/createFunctions.js';
import * as productionEntry from '../../functions/index.js';

test('the production entry exports every function and nothing else', () => {
    const expectedNames = Object.keys(createFunctions({ createServices: () => ({}) }));
    expect(Object.keys(productionEntry).sort()).toEqual(expectedNames.sort());
});

test('the tide database and the place index load on first use, not on a cold start', () => {
    const scriptPath = fileURLToPath(new URL('../support/serverColdStart.js', import.meta.url));
    expect(JSON.parse(execFileSync(process.execPath, [scriptPath]))).toMatchObject({
        coldStart: { hasTideDatabase: false, hasPlaceIndex: false },
        firstTideLookup: { hasTideDatabase: true },
        firstPlaceSearch: { hasPlaceIndex: true },
    });
});
