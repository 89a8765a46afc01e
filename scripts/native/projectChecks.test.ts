import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAndroidProject} from './checkAndroidProject';
import {checkAppGroups} from './checkAppGroups';
import {checkSyntax} from './checkSyntax';
import {checkXcodeProject} from './checkXcodeProject';

const ANDROID_MAIN = 'android/app/src/main';
const BUILD_DIRECTORY_NAMES = ['Pods', 'build', '.gradle', '.cxx'];

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'stublight-native-'));
  for (const directory of ['ios', 'android', 'assets']) {
    cpSync(directory, path.join(rootDirectory, directory), {
      recursive: true,
      filter: source => !BUILD_DIRECTORY_NAMES.includes(path.basename(source)),
    });
  }
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

function writeCopiedFile(filePath, text) {
  writeFileSync(path.join(rootDirectory, filePath), text);
}

function editCopiedFile(filePath, searchValue, replacement) {
  writeCopiedFile(
    filePath,
    readFileSync(filePath, 'utf8').replace(searchValue, replacement),
  );
}

function deleteCopiedFile(filePath) {
  rmSync(path.join(rootDirectory, filePath));
}

test.each([
  ['ios/Broken.swift', 'struct Broken {\n  let = 1\n}'],
  ['ios/Unclosed.swift', 'let total = (1 + 2\n'],
  ['android/Broken.kt', 'class Broken( {'],
  ['android/broken.xml', '<resources><string></resources>'],
  ['ios/Broken.plist', '<plist><dict><string>a</string></dict></plist>'],
])('reports the syntax error in %s', (filePath, text) => {
  writeCopiedFile(filePath, text);

  expect(checkSyntax(rootDirectory)).toEqual([
    expect.stringContaining(filePath),
  ]);
});

test('reports a Swift file that is in no target', () => {
  writeCopiedFile('ios/Shared/Extra.swift', 'struct Extra {}');

  expect(checkXcodeProject(rootDirectory)).toEqual([
    'ios/Shared/Extra.swift is in no target',
  ]);
});

test.each([
  'ios/Shared/SnapshotStore.swift',
  'ios/StublightWatch/Info.plist',
  'ios/Stublight/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  'assets/fonts/Inter-Black.ttf',
])('reports that %s is missing', filePath => {
  deleteCopiedFile(filePath);

  expect(checkXcodeProject(rootDirectory)).toEqual([
    `${filePath} is referenced but does not exist`,
  ]);
});

test('reports a target that the app does not embed', () => {
  editCopiedFile(
    'ios/Stublight.xcodeproj/project.pbxproj',
    /.* in Embed Watch Content \*\/,/,
    '',
  );

  expect(checkXcodeProject(rootDirectory)).toEqual([
    'Target StublightWatch is not embedded in the app',
  ]);
});

test('reports a font that a target lists but does not bundle', () => {
  editCopiedFile(
    'ios/StublightWatch/Info.plist',
    'Inter-Black',
    'Inter-Regular',
  );

  expect(checkXcodeProject(rootDirectory)).toEqual([
    expect.stringContaining('Inter-Regular.ttf'),
  ]);
});

test('reports App Group ids that differ', () => {
  const filePath = 'ios/StublightWidgets/StublightWidgets.entitlements';
  editCopiedFile(filePath, 'group.$(APP_BUNDLE_ID)', 'group.other');

  expect(checkAppGroups(rootDirectory)).toContain(`${filePath}: group.other`);
});

test('reports a manifest class without a source file', () => {
  const filePath = `${ANDROID_MAIN}/java/app/stublight/NextConcertWidget.kt`;
  deleteCopiedFile(filePath);

  expect(checkAndroidProject(rootDirectory)).toEqual([
    `${filePath} is in the manifest but does not exist`,
  ]);
});

test('reports a Kotlin file outside the source set', () => {
  writeCopiedFile('android/app/Extra.kt', 'class Extra');

  expect(checkAndroidProject(rootDirectory)).toEqual([
    expect.stringContaining('android/app/Extra.kt is outside'),
  ]);
});

test('reports a missing Android resource', () => {
  deleteCopiedFile(`${ANDROID_MAIN}/res/xml/shortcuts.xml`);

  expect(checkAndroidProject(rootDirectory)).toEqual([
    `${ANDROID_MAIN}/AndroidManifest.xml references xml/shortcuts, which does not exist`,
  ]);
});
