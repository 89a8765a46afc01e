import {parseLineupText} from '@stublight/domain/concerts/parseLineupText';
import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {readTextFile} from './textFiles';

export async function inspectSetlist(filePath: string): Promise<void> {
  const songs = parseSetlistText(await readTextFile(filePath));
  console.log(JSON.stringify(songs, ['title', 'isEncore', 'note'], 2));
}

export async function inspectLineup(filePath: string): Promise<void> {
  const names = parseLineupText(await readTextFile(filePath));
  console.log(JSON.stringify(names, null, 2));
}
