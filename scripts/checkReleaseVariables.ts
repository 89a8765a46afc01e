// Gradle and Xcode run this before a release build.
import {existsSync, readFileSync} from 'node:fs';
import {findVariableProblems} from './native/findVariableProblems';

// ENVFILE is react-native-config's setting.
const envPath = process.env.ENVFILE ?? '.env';
const envText = existsSync(envPath) ? readFileSync(envPath, 'utf8') : '';

for (const problem of findVariableProblems(envText)) {
  // Xcode lists a line with this prefix among the build's errors.
  console.error(`error: ${envPath}: ${problem}`);
  process.exitCode = 1;
}
