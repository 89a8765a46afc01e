import {
  CachesDirectoryPath,
  copyFileAssets,
  exists,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {
  convertPathToUri,
  replaceFile,
  runWithTemporaryPath,
} from './nativeFiles';

const BUNDLED_DIRECTORY_NAME = 'basemap';

/** Increment it when assets/basemap changes, so that Android copies the files again. */
const BASEMAP_VERSION = 1;

let pendingCopy: Promise<string> | undefined;

/** MapLibre cannot read PMTiles from Android's assets, so it gets a copy. */
async function copyAndroidBasemap(): Promise<string> {
  const directory = `${CachesDirectoryPath}/basemap-${BASEMAP_VERSION}`;
  if (await exists(`${directory}/basemap.pmtiles`)) return directory;
  await runWithTemporaryPath(async temporaryPath => {
    await copyFileAssets(BUNDLED_DIRECTORY_NAME, temporaryPath);
    await replaceFile(temporaryPath, directory);
  });
  return directory;
}

/** Returns the `file:` URL of the basemap directory. */
export async function loadBasemapUrl(): Promise<string> {
  if (Platform.OS === 'ios')
    return convertPathToUri(`${MainBundlePath}/${BUNDLED_DIRECTORY_NAME}`);
  pendingCopy ??= copyAndroidBasemap().finally(() => {
    pendingCopy = undefined;
  });
  return convertPathToUri(await pendingCopy);
}
