import fc from 'fast-check';

fc.configureGlobal({ seed: 16_744, numRuns: 300 });

export { fc };
