// Usage: npm run check:native [-- <check>...]
import path from 'node:path';
import {checkAndroidProject} from './native/checkAndroidProject';
import {checkAppGroups} from './native/checkAppGroups';
import {checkCodegen} from './native/checkCodegen';
import {checkReleaseBundle} from './native/checkReleaseBundle';
import {checkSyntax} from './native/checkSyntax';
import {checkXcodeProject} from './native/checkXcodeProject';

/** Each check returns one message for each problem that it finds. */
const CHECKS: Record<string, (rootDirectory: string) => string[]> = {
  syntax: checkSyntax,
  'xcode-project': checkXcodeProject,
  'app-groups': checkAppGroups,
  'android-project': checkAndroidProject,
  codegen: checkCodegen,
  'ios-bundle': rootDirectory => checkReleaseBundle(rootDirectory, 'ios'),
  'android-bundle': rootDirectory =>
    checkReleaseBundle(rootDirectory, 'android'),
};

const allNames = Object.keys(CHECKS);
const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  const problems = CHECKS[name]?.(path.dirname(__dirname)) ?? [
    `The check name must be one of ${allNames.join(', ')}`,
  ];
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
