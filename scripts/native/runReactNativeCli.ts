import {execFileSync} from 'node:child_process';

export const OUTPUT_DIRECTORY = '.cache/native';

/** Prints only the command's error output, and throws if it fails. */
export function runReactNativeCli(
  rootDirectory: string,
  cliArguments: string[],
): void {
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    {
      cwd: rootDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
