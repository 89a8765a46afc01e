import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, runReactNativeCli} from './runReactNativeCli';

const MAX_BYTECODE_BYTES = 10_000_000;
const NON_RELEASE_PATTERN =
  /^(dev|test|bench|scripts|server)\/|^(src|domain)\/.*\.test\./;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** `sourcePaths` are relative to the repository's root. */
export function findBundleProblems(
  sourcePaths: string[],
  byteCount: number,
): string[] {
  const problems = sourcePaths
    .filter(sourcePath => NON_RELEASE_PATTERN.test(sourcePath))
    .map(sourcePath => `${sourcePath} is in the release bundle`);
  if (byteCount > MAX_BYTECODE_BYTES)
    problems.push(
      `byteCount ${byteCount} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`,
    );
  return problems;
}

/** Bundles index.js and compiles it to Hermes bytecode, with the options of a Gradle release build. */
export function checkReleaseBundle(
  rootDirectory: string,
  platform: 'ios' | 'android',
): string[] {
  const basePath = path.join(rootDirectory, OUTPUT_DIRECTORY, platform);
  mkdirSync(path.dirname(basePath), {recursive: true});
  runReactNativeCli(rootDirectory, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${basePath}.js`,
    `--assets-dest=${basePath}-assets`,
    `--sourcemap-output=${basePath}.map`,
  ]);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${basePath}.hbc`,
      `${basePath}.js`,
    ],
    {cwd: rootDirectory},
  );

  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${basePath}.map`, 'utf8'),
  );
  const sourcePaths = sourceMap.sources.map(source =>
    path.relative(rootDirectory, source).replaceAll(path.sep, '/'),
  );
  const byteCount = statSync(`${basePath}.hbc`).size;
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${byteCount} bytes of bytecode`,
  );
  return findBundleProblems(sourcePaths, byteCount);
}
