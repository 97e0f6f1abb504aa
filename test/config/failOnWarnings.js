import { format } from 'node:util';

const warnings = [];

beforeEach(() => {
    const recordWarning = (...values) => warnings.push(format(...values));
    jest.spyOn(console, 'error').mockImplementation(recordWarning);
    jest.spyOn(console, 'warn').mockImplementation(recordWarning);
    // logHandledError reports the failures that tests cause on purpose.
    jest.spyOn(console, 'info').mockImplementation(() => {});
});

afterEach(() => {
    if (warnings.length > 0) {
        throw new Error(`Unexpected console output:\n${warnings.splice(0).join('\n')}`);
    }
});
