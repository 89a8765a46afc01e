import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PBXFileReference, PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import {compact, difference, uniq} from 'es-toolkit';
import plist from 'plist';
import {findMatches} from './findMatches';
import {readProjectFiles} from './readProjectFiles';

const PROJECT_PATH = 'ios/Stublight.xcodeproj/project.pbxproj';
const APP_TARGET_NAME = 'Stublight';
/** CocoaPods copies these into the app. */
const POD_FONT_NAMES = ['MaterialDesignIcons.ttf'];

/** Returns the path relative to the repository's root. */
function getReferencePath(reference: PBXFileReference): string {
  return path.posix.join('ios', reference.getFullPath());
}

function listBuildReferences(target: PBXNativeTarget): PBXFileReference[] {
  return target.props.buildPhases
    .flatMap(phase => phase.props.files)
    .map(buildFile => buildFile.props.fileRef)
    .filter(
      reference => reference && PBXFileReference.is(reference),
    ) as PBXFileReference[];
}

function listSettingPaths(
  target: PBXNativeTarget,
  setting: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS',
): string[] {
  const {buildConfigurations} = target.props.buildConfigurationList.props;
  const values = buildConfigurations.map(
    ({props}) => props.buildSettings[setting],
  );
  return uniq(compact(values)).map(value => `ios/${value}`);
}

function listCatalogImagePaths(rootDirectory: string): string[] {
  return readProjectFiles(
    rootDirectory,
    'ios/**/*.xcassets/**/Contents.json',
  ).flatMap(({filePath, text}) =>
    findMatches(text, /(?<="filename" ?: ")[^"]+/g).map(
      fileName => `${path.dirname(filePath)}/${fileName}`,
    ),
  );
}

function findMissingFiles(
  rootDirectory: string,
  project: XcodeProject,
  targets: PBXNativeTarget[],
): string[] {
  const groupPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(getReferencePath)
    .filter(filePath => !filePath.startsWith('ios/Pods/'));
  const settingPaths = targets.flatMap(target => [
    ...listSettingPaths(target, 'INFOPLIST_FILE'),
    ...listSettingPaths(target, 'CODE_SIGN_ENTITLEMENTS'),
  ]);
  return uniq([
    ...groupPaths,
    ...settingPaths,
    ...listCatalogImagePaths(rootDirectory),
  ])
    .filter(filePath => !existsSync(path.join(rootDirectory, filePath)))
    .map(filePath => `${filePath} is referenced but does not exist`);
}

/** A folder reference puts every file below it into the target. */
function findFilesWithoutTarget(
  rootDirectory: string,
  targets: PBXNativeTarget[],
): string[] {
  const builtPaths = targets.flatMap(listBuildReferences).map(getReferencePath);
  return readProjectFiles(
    rootDirectory,
    '{assets/**/*,ios/**/*.{swift,m,mm,storyboard,xcprivacy,png}}',
  )
    .filter(
      ({filePath}) =>
        !builtPaths.some(builtPath =>
          `${filePath}/`.startsWith(`${builtPath}/`),
        ),
    )
    .map(({filePath}) => `${filePath} is in no target`);
}

function findUnembeddedTargets(targets: PBXNativeTarget[]): string[] {
  const builtReferences = new Set<unknown>(
    targets.flatMap(listBuildReferences),
  );
  return targets
    .filter(
      ({props}) =>
        props.name !== APP_TARGET_NAME &&
        !builtReferences.has(props.productReference),
    )
    .map(({props}) => `Target ${props.name} is not embedded in the app`);
}

function findUnbundledFonts(
  rootDirectory: string,
  target: PBXNativeTarget,
): string[] {
  const declaredNames = listSettingPaths(target, 'INFOPLIST_FILE').flatMap(
    filePath => {
      const info = plist.parse(
        readFileSync(path.join(rootDirectory, filePath), 'utf8'),
      );
      return (info as {UIAppFonts?: string[]}).UIAppFonts ?? [];
    },
  );
  const bundledNames = listBuildReferences(target).map(reference =>
    path.basename(getReferencePath(reference)),
  );
  return difference(declaredNames, [...bundledNames, ...POD_FONT_NAMES]).map(
    name =>
      `Target ${target.props.name} lists ${name} in UIAppFonts but does not bundle it`,
  );
}

export function checkXcodeProject(rootDirectory: string): string[] {
  const project = XcodeProject.open(path.join(rootDirectory, PROJECT_PATH));
  const targets = project.rootObject.props.targets.filter(target =>
    PBXNativeTarget.is(target),
  );
  const missingFiles = findMissingFiles(rootDirectory, project, targets);
  if (missingFiles.length > 0) return missingFiles;
  return [
    ...findFilesWithoutTarget(rootDirectory, targets),
    ...findUnembeddedTargets(targets),
    ...targets.flatMap(target => findUnbundledFonts(rootDirectory, target)),
  ];
}
