import {rmSync} from 'node:fs';
import path from 'node:path';
import {difference} from 'es-toolkit';
import {codegenConfig} from '../../package.json';
import {findMatches} from './findMatches';
import {readProjectFiles} from './readProjectFiles';
import {OUTPUT_DIRECTORY, runReactNativeCli} from './runReactNativeCli';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const CLASS_NAMES: Record<string, string> = codegenConfig.ios.modulesProvider;

function listMethodSignatures(objectiveCText: string): string[] {
  return findMatches(objectiveCText, /^- \([^;{]+/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function findUnimplementedMethods(
  rootDirectory: string,
  moduleName: string,
  protocolText: string,
): string[] {
  const className = CLASS_NAMES[moduleName];
  if (className === undefined)
    return [`${moduleName} is not in codegenConfig.ios.modulesProvider`];
  const implementedSignatures = readProjectFiles(
    rootDirectory,
    `ios/**/${className}.mm`,
  ).flatMap(({text}) => listMethodSignatures(text));
  return difference(
    listMethodSignatures(protocolText),
    implementedSignatures,
  ).map(signature => `${className}.mm lacks ${signature}`);
}

/** Runs codegen for both platforms, and compares each generated protocol with its iOS class. */
export function checkCodegen(rootDirectory: string): string[] {
  rmSync(path.join(rootDirectory, CODEGEN_DIRECTORY), {
    recursive: true,
    force: true,
  });
  runReactNativeCli(rootDirectory, [
    'codegen',
    '--platform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  const headerName = `${codegenConfig.name}.h`;
  const [header] = readProjectFiles(
    rootDirectory,
    `${CODEGEN_DIRECTORY}/**/ios/**/${headerName}`,
  );
  if (header === undefined) return [`Codegen did not generate ${headerName}`];
  return [...header.text.matchAll(/@protocol (\w+)Spec\b.*?@end/gs)].flatMap(
    ([protocolText, moduleName = '']) =>
      findUnimplementedMethods(rootDirectory, moduleName, protocolText),
  );
}
