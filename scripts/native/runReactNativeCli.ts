import {execFileSync} from 'node:child_process';

export const OUTPUT_DIRECTORY = '.cache/native';

/** Throws with the command's error output if it fails. */
export function runReactNativeCli(
  rootDirectory: string,
  cliArguments: string[],
): void {
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    {
      cwd: rootDirectory,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}
