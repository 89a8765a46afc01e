import {readFileSync} from 'node:fs';
import path from 'node:path';

export function readReleasedFile(fileName) {
  return readFileSync(path.join(__dirname, '1.0.0', fileName));
}

export function readReleasedJson(fileName) {
  return JSON.parse(readReleasedFile(fileName).toString());
}
