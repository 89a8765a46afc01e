import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ImportJob} from '@stublight/domain/records/recordTypes';
import {selectRecords, excludeDeleted} from '../../../database/selectRows';

export function selectImportJobs(database: Database): Promise<ImportJob[]> {
  return selectRecords(
    database,
    'import_jobs',
    sql`${excludeDeleted('import_jobs')} order by createdAt desc`,
  );
}
