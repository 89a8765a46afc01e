import type {Database} from '@nozbe/watermelondb';
import {orderBy, uniq} from 'es-toolkit';
import sql from 'sql-template-tag';
import {
  MAX_DIARY_NAME_COUNT,
  NAME_KINDS,
  type DiaryName,
} from '@stublight/domain/assistant/historyQuery';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {NAME_SOURCES} from './nameSources';

/** Returns the diary's names that occur in `question`, the longest first. */
export async function selectDiaryNames(
  database: Database,
  question: string,
): Promise<DiaryName[]> {
  const questionKey = toNameKey(question);
  const namesByKind = await Promise.all(
    NAME_KINDS.map(async kind => {
      const candidates = await NAME_SOURCES[kind].selectCandidates(
        database,
        keySql => sql`instr(${questionKey}, ${keySql}) > 0`,
      );
      return uniq(candidates.map(({name}) => name))
        .filter(name => questionKey.includes(toNameKey(name)))
        .map(name => ({kind, name}));
    }),
  );
  return orderBy(namesByKind.flat(), [({name}) => name.length], ['desc']).slice(
    0,
    MAX_DIARY_NAME_COUNT,
  );
}
