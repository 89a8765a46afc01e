import type {Database} from '@nozbe/watermelondb';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {formatDiaryCsv} from '@stublight/domain/csvExport/formatDiaryCsv';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {selectConcerts} from '../../database/queries/concertQueries';
import type {AppThunk} from '../../store/storeTypes';
import {shareCsv} from './shareFiles';

export function buildExportFileName(nowMs: number, extension: string): string {
  return `stublight-${getDeviceLocalDate(nowMs)}.${extension}`;
}

export async function buildDiaryCsv(
  database: Database,
  nowMs: number,
): Promise<string> {
  const concerts = await selectConcerts(
    database,
    {filter: {}, order: 'oldest'},
    nowMs,
  );
  return formatDiaryCsv(concerts.map(toConcertInput));
}

export function exportCsv(nowMs: number): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {database, platform}) =>
    shareCsv(
      platform,
      buildExportFileName(nowMs, 'csv'),
      await buildDiaryCsv(database, nowMs),
    );
}
