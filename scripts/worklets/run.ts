import {createProgram} from './createProgram';
import {findWorkletProblems} from './findWorkletProblems';

const {workletCount, problems} = findWorkletProblems(createProgram());

for (const problem of problems) {
  console.error(problem);
  process.exitCode = 1;
}
console.log(`Checked ${workletCount} worklets`);
