import fc from 'fast-check';

fc.configureGlobal({ seed: 20170101, numRuns: 100 });
