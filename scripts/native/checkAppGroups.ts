import plist from 'plist';
import {readProjectFiles, type ProjectFile} from './readProjectFiles';

interface AppGroupKeys {
  AppGroupIdentifier?: string;
  'com.apple.security.application-groups'?: string[];
}

function readAppGroupId({text}: ProjectFile): string | undefined {
  const values = plist.parse(text) as AppGroupKeys;
  return (
    values.AppGroupIdentifier ??
    values['com.apple.security.application-groups']?.join()
  );
}

/** The app and the widgets must be entitled to, and read from, one App Group. */
export function checkAppGroups(rootDirectory: string): string[] {
  const files = readProjectFiles(
    rootDirectory,
    'ios/{Stublight,StublightWidgets}/{Info.plist,*.entitlements}',
  );
  const groupIds = new Set(files.map(readAppGroupId));
  if (groupIds.size === 1 && !groupIds.has(undefined)) return [];
  return [
    'The App Group ids must be set and equal:',
    ...files.map(file => `${file.filePath}: ${readAppGroupId(file)}`),
  ];
}
