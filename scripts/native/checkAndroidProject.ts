import path from 'node:path';
import {difference} from 'es-toolkit';
import {findMatches} from './findMatches';
import {readProjectFiles, type ProjectFile} from './readProjectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/stublight`;

/** Returns names such as `drawable/ticket_logo` and `string/app_name`. */
function listDefinedResources({filePath, text}: ProjectFile): string[] {
  const {dir, name} = path.parse(filePath);
  const [type] = path.basename(dir).split('-');
  if (type !== 'values') return [`${type}/${name}`];
  return [...text.matchAll(/<(?:string-)?(\w+) name="([\w.]+)"/g)].map(
    ([, valueType, valueName]) => `${valueType}/${valueName}`,
  );
}

function listReferencedResources({text}: ProjectFile): string[] {
  return [
    ...findMatches(text, /(?<=[">]@)\w+\/[\w.]+/g),
    ...findMatches(text, /(?<=[^\w.]R\.)\w+\.\w+/g).map(reference =>
      reference.replace('.', '/'),
    ),
  ];
}

function findMissingResources(rootDirectory: string): string[] {
  const definedResources = readProjectFiles(
    rootDirectory,
    `${MAIN_DIRECTORY}/res/*/*`,
  ).flatMap(listDefinedResources);
  return readProjectFiles(
    rootDirectory,
    `${MAIN_DIRECTORY}/**/*.{xml,kt}`,
  ).flatMap(file =>
    difference(listReferencedResources(file), definedResources)
      // AppCompat defines these.
      .filter(resource => !resource.includes('/abc_'))
      .map(
        resource =>
          `${file.filePath} references ${resource}, which does not exist`,
      ),
  );
}

export function checkAndroidProject(rootDirectory: string): string[] {
  const sourcePaths = readProjectFiles(rootDirectory, 'android/**/*.kt').map(
    file => file.filePath,
  );
  const manifestClassPaths = readProjectFiles(
    rootDirectory,
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
  )
    .flatMap(({text}) => findMatches(text, /(?<=android:name="\.)\w+/g))
    .map(className => `${PACKAGE_DIRECTORY}/${className}.kt`);
  return [
    ...sourcePaths
      .filter(filePath => !filePath.startsWith(`${PACKAGE_DIRECTORY}/`))
      .map(filePath => `${filePath} is outside ${PACKAGE_DIRECTORY}`),
    ...difference(manifestClassPaths, sourcePaths).map(
      filePath => `${filePath} is in the manifest but does not exist`,
    ),
    ...findMissingResources(rootDirectory),
  ];
}
