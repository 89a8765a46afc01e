import {useMemo, useState} from 'react';
import {buildFileConcerts} from '@stublight/domain/csvImport/plan/buildFileConcerts';
import {
  planImport,
  type ImportPlan,
} from '@stublight/domain/csvImport/plan/planImport';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {useIsPremium} from '../../store/hooks';
import type {ImportDraft} from './importDraft';
import {selectDiaryIndex} from './queries/selectDiaryIndex';

/** Returns what importing `draft` would do now, or undefined while the diary loads. */
export function useImportPlan({
  table,
  mapping,
  fixesByRowNumber,
  keptRowNumbers,
}: ImportDraft): ImportPlan | undefined {
  const [today] = useState(() => getDeviceLocalDate(Date.now()));
  const isPremium = useIsPremium();
  const diary = useDatabaseQuery(selectDiaryIndex);
  const contents = useMemo(
    () =>
      diary &&
      buildFileConcerts(table, mapping, {today, diary, fixesByRowNumber}),
    [table, mapping, today, diary, fixesByRowNumber],
  );
  return useMemo(
    () => contents && planImport(table, contents, {isPremium, keptRowNumbers}),
    [table, contents, isPremium, keptRowNumbers],
  );
}
