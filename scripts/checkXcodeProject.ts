// Checks what can be checked of the Xcode project without Xcode.
import {findXcodeProblems} from './xcode/findXcodeProblems';

const problems = findXcodeProblems('.');
for (const problem of problems) {
  console.error(problem);
}
console.log(`Xcode project check: ${problems.length} problems.`);
process.exitCode = problems.length === 0 ? 0 : 1;
