import type {Database} from '@nozbe/watermelondb';
import {readLogFile} from '@stublight/domain/csvImport/formats/readLogFile';
import type {ImportPlan} from '@stublight/domain/csvImport/plan/planImport';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {commitImport} from '../../src/features/import/commitImport';
import {selectDiaryIndex} from '../../src/features/import/queries/selectDiaryIndex';
import {planSuggestedImport} from './planSuggestedImport';

/** Imports a log in any format under the suggested mapping, without the screens. */
export async function importCsv(
  database: Database,
  bytes: Uint8Array,
  nowMs: number,
): Promise<ImportPlan> {
  const plan = planSuggestedImport(await readLogFile(bytes), {
    today: getDeviceLocalDate(nowMs),
    diary: await selectDiaryIndex(database),
  });
  await commitImport(database, plan, {fileName: 'concerts.csv', nowMs});
  return plan;
}
