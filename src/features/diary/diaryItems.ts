import {range} from 'es-toolkit';
import type {DiaryBlock} from './queries/selectDiaryEntries';
import type {DiaryYear} from './queries/selectDiaryYears';

export type DiaryView = 'list' | 'stubs' | 'photos';

/** An item of the virtualised list: a year's header, or one block of its entries. */
export interface DiaryItem {
  key: string;
  diaryYear: DiaryYear;
  block?: DiaryBlock;
}

export const BLOCK_ENTRY_COUNTS: Record<DiaryView, number> = {
  list: 8,
  stubs: 8,
  photos: 6,
};

export function buildDiaryItems(
  years: DiaryYear[],
  view: DiaryView,
): DiaryItem[] {
  const blockEntryCount = BLOCK_ENTRY_COUNTS[view];
  return years.flatMap(diaryYear => {
    const {year, filter, festivalDayIds, entryCount} = diaryYear;
    const blockItems = range(0, entryCount, blockEntryCount).map(offset => ({
      key: `${year} ${offset}`,
      diaryYear,
      block: {
        year,
        filter,
        festivalDayIds,
        offset,
        limit: Math.min(blockEntryCount, entryCount - offset),
      },
    }));
    return [{key: String(year), diaryYear}, ...blockItems];
  });
}
