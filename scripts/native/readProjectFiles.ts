import {readFileSync} from 'node:fs';
import path from 'node:path';
import {globSync} from 'tinyglobby';

export interface ProjectFile {
  /** Relative to the repository's root. */
  filePath: string;
  text: string;
}

const BUILD_OUTPUT_PATTERNS = ['ios/{Pods,build}/**', 'android/**/build/**'];

export function readProjectFiles(
  rootDirectory: string,
  pattern: string,
): ProjectFile[] {
  return globSync(pattern, {cwd: rootDirectory, ignore: BUILD_OUTPUT_PATTERNS})
    .sort()
    .map(filePath => ({
      filePath,
      text: readFileSync(path.join(rootDirectory, filePath), 'utf8'),
    }));
}
