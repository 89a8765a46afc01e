import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {memoize} from 'es-toolkit';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {Queryable} from '../../../database/createPool';
import {DATA_DIRECTORY} from '../../../paths';

/** The names in the user's diary and the bundled lists, each by its name key. */
export type NameLists = Record<
  'artists' | 'venues' | 'people' | 'festivals',
  Map<string, string>
>;

function toEntry(name: string): [key: string, name: string] {
  return [toNameKey(name), name];
}

export const loadBundledNames = memoize(async (fileName: string) => {
  const filePath = path.join(DATA_DIRECTORY, 'assistant', fileName);
  const text = await readFile(filePath, 'utf8');
  return new Map(text.trim().split(/\r?\n/).map(toEntry));
});

/** The diary's spelling of a name replaces the bundled one. */
export async function loadNameLists(
  database: Queryable,
  userId: string,
): Promise<NameLists> {
  const {rows} = await database.query<{list: keyof NameLists; name: string}>(
    `select 'artists' as list, name from artists where user_id = $1
     union select 'venues', name from venues where user_id = $1 and merged_into_id is null
     union select 'people', jsonb_array_elements_text(companions)
       from concerts where user_id = $1 and deleted_at is null`,
    [userId],
  );
  const lists: NameLists = {
    artists: new Map(await loadBundledNames('artists.txt')),
    venues: new Map(),
    people: new Map(await loadBundledNames('givenNames.txt')),
    festivals: await loadBundledNames('festivals.txt'),
  };
  for (const {list, name} of rows) lists[list].set(...toEntry(name));
  return lists;
}
