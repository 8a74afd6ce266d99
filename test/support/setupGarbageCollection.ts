import v8 from 'node:v8';
import vm from 'node:vm';

v8.setFlagsFromString('--expose-gc');
const collectGarbage = vm.runInNewContext('gc');

// Node completes a pending collection before it exits, and Jest kills a worker that needs over 500 ms.
// Collecting after the imports of each test file leaves none pending at the end of the last, short ones.
beforeAll(() => collectGarbage());
